import { deleteHazardDraft, insertHazardDraft } from '../../database/repositories/hazard-drafts'
import type { ServiceContext } from '../context'
import type { HazardFormOutput } from '../map/point-form'
import { getPhotoLocation, removePhoto } from '../pets/pet-photos'
import type { SharedPhoto } from '../server/photo-upload'

/** Apart from the pets' photos, which a backup copies and a restore replaces. */
const DRAFT_PHOTO_DIRECTORY = 'hazard-drafts'

async function storeDraftPhoto(
  { platform }: ServiceContext,
  photo: SharedPhoto | undefined
): Promise<string | null> {
  if (typeof photo !== 'object') return null
  if (photo.root === 'documents') return photo.path
  const photoPath = `${DRAFT_PHOTO_DIRECTORY}/${platform.createUuid()}.jpg`
  await platform.files.copyFile(photo, getPhotoLocation(photoPath))
  return photoPath
}

export async function saveHazardDraft(
  context: ServiceContext,
  { id, hazardType, position, radiusM, note, photos }: HazardFormOutput
): Promise<void> {
  const photoPath = await storeDraftPhoto(context, photos[0])
  const previousPhotoPath = await context.database.write(async db => {
    const previous = await deleteHazardDraft(db, id)
    const createdAt = previous?.createdAt ?? context.platform.clock.getTimestampMs()
    await insertHazardDraft(db, {
      id,
      hazardType,
      ...position,
      radiusM,
      note,
      photoPath,
      createdAt,
    })
    return previous?.photoPath
  })
  if (previousPhotoPath !== photoPath) await removePhoto(context, previousPhotoPath)
}

export async function removeHazardDraft(context: ServiceContext, draftId: string): Promise<void> {
  const draft = await context.database.write(db => deleteHazardDraft(db, draftId))
  await removePhoto(context, draft?.photoPath)
}
