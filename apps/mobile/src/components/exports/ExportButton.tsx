import type { Pet } from '../../database/schema/pets'

export function ExportButton(_props: { pet: Pet }): null {
  return null
}
