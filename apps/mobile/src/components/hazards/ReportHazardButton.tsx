import type { Coordinates } from '@patiyol/shared'
import type { ReactElement } from 'react'

/** A 44 pt round button for a corner of the walk map. */
export function ReportHazardButton(_props: { position: Coordinates | null }): ReactElement | null {
  return null
}
