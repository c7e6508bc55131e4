import type { LocationFix } from '@patiyol/shared'
import type { ServiceContext } from '../context'

/** Called from the location task for each new valid fix. Never waits for the network or rejects. */
export async function handleWalkPosition(
  _context: ServiceContext,
  _input: { walkId: string; fix: LocationFix }
): Promise<void> {}
