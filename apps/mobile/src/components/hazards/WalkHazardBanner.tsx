import type { Coordinates } from '@patiyol/shared'
import type { ReactElement } from 'react'

export function WalkHazardBanner(_props: {
  walkId: string
  position: Coordinates | null
}): ReactElement | null {
  return null
}
