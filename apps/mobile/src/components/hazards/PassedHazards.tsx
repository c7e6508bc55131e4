import type { ReactElement } from 'react'

export function PassedHazards(_props: { walkId: string }): ReactElement | null {
  return null
}
