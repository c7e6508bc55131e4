const COMBINING_MARKS = /[\u0300-\u036f]/g

/** Maps `İ`, `I`, `ı` and `i` to one letter, and removes case and accents. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').replaceAll('ı', 'i').toLowerCase()
}
