import type { LocationAccess } from '../../platform/location'

export function hasPositionAccess(access: LocationAccess | undefined): boolean {
  return access === 'granted' || access === 'approximate'
}
