import escapeHtml from 'escape-html'

export interface Markup {
  source: string
}

type MarkupValue = string | Markup | MarkupValue[] | false | null

function serializeValue(value: MarkupValue | undefined): string {
  if (!value) return ''
  if (typeof value === 'string') return escapeHtml(value)
  return Array.isArray(value) ? value.map(serializeValue).join('') : value.source
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  }
}
