import { selectPets } from '../../database/repositories/pets'
import type { FileLocation } from '../../platform/files'
import type { ServiceContext } from '../context'
import { recordError } from '../crash-reports'

export const PHOTO_DIRECTORY = 'photos'
export const PET_PHOTO_WIDTH_PX = 1600

export function getPhotoLocation(photoPath: string): FileLocation {
  return { root: 'documents', path: photoPath }
}

/** Copies a picked photo out of the cache, which the OS can empty. Returns its `photoPath`. */
export async function storePhoto(
  { platform }: ServiceContext,
  photo: FileLocation
): Promise<string> {
  if (photo.root === 'documents') return photo.path
  const photoPath = `${PHOTO_DIRECTORY}/${platform.createUuid()}.jpg`
  await platform.files.copyFile(photo, getPhotoLocation(photoPath))
  return photoPath
}

/** Never rejects: an orphaned file must not fail a committed write. */
export async function removePhoto(
  { platform }: ServiceContext,
  photoPath: string | null | undefined
): Promise<void> {
  if (!photoPath) return
  await platform.files
    .removePath(getPhotoLocation(photoPath))
    .catch((error: unknown) => recordError(platform, error))
}

export async function removeUnusedPhotos(context: ServiceContext): Promise<void> {
  const usedPaths = new Set((await context.database.read(selectPets)).map(pet => pet.photoPath))
  for (const fileName of await context.platform.files.listFiles(
    getPhotoLocation(PHOTO_DIRECTORY)
  )) {
    const photoPath = `${PHOTO_DIRECTORY}/${fileName}`
    if (!usedPaths.has(photoPath)) await removePhoto(context, photoPath)
  }
}

/** Null when the pet has no photo or its file is missing. */
export async function readPhotoBase64(
  { platform }: ServiceContext,
  photoPath: string | null
): Promise<string | null> {
  const photo = photoPath ? getPhotoLocation(photoPath) : null
  return photo && (await platform.files.getUri(photo)) ? platform.files.readBase64(photo) : null
}
