export function NotificationStatusRow(): null {
  return null
}
