import type { Pet } from '../../database/schema/pets'

export function LastWalkCard(_props: { pet: Pet }): null {
  return null
}
