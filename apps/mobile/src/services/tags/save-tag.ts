import type { SaveTagInput, Tag } from '@patiyol/shared'
import { deleteTag, upsertTag } from '../../api/tags'
import { updatePet } from '../../database/repositories/pets'
import type { Pet } from '../../database/schema/pets'
import { getApiClient } from '../account/session'
import type { ServiceContext } from '../context'

/** Creates or updates the tag, and stores its number on the pet so that the two agree. */
export async function saveTag(context: ServiceContext, input: SaveTagInput): Promise<Tag> {
  const tag = await upsertTag(getApiClient(context), input)
  const { petId, tagId, contactPhone } = tag
  await context.database.write(db => updatePet(db, petId, { tagId, contactPhone }))
  return tag
}

export async function revokeTag(context: ServiceContext, tag: Tag): Promise<void> {
  await deleteTag(getApiClient(context), tag.tagId)
  await context.database.write(db => updatePet(db, tag.petId, { tagId: null }))
}

export function getOutdatedTagFields(tag: Tag, pet: Pet): ('petName' | 'contactPhone')[] {
  const current = { petName: pet.name, contactPhone: pet.contactPhone }
  return (['petName', 'contactPhone'] as const).filter(field => tag[field] !== current[field])
}
