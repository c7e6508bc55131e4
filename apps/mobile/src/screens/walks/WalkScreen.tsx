export function WalkScreen(): null {
  return null
}
