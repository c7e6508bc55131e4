import type { Unsubscribe } from '../../platform/system'
import type { ServiceContext } from '../context'

export function startAccountSync(_context: ServiceContext): Unsubscribe {
  return () => undefined
}
