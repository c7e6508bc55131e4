export function CommunityMapScreen(): null {
  return null
}
