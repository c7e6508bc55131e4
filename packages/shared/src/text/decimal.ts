/** Parses an unsigned number with a decimal comma or point. Returns NaN for any other `text`. */
export function parseDecimal(text: string): number {
  const trimmedText = text.trim()
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN
}
