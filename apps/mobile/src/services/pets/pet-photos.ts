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
