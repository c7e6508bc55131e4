import type { LocationFix } from '@patiyol/shared'
import type { ServiceContext } from '../context'

export async function handleLocationFixes(
  _context: ServiceContext,
  _fixes: LocationFix[]
): Promise<void> {}
