export function DealsScreen(): null {
  return null
}
