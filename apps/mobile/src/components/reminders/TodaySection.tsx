export function TodaySection(): null {
  return null
}
