import { coordinatesSchema, type Coordinates } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import { z } from 'zod'

/** For a `PositionField`, whose value is null until a spot is chosen. */
export function createPositionSchema(t: TFunction): z.ZodType<Coordinates, Coordinates | null> {
  return z
    .custom<Coordinates | null>(value => value !== null, t('map.position.required'))
    .pipe(coordinatesSchema)
}
