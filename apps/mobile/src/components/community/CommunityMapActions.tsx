import type { ReactElement } from 'react'

export function CommunityMapActions(): ReactElement | null {
  return null
}
