import { z } from 'zod'
import { hasErrorCode } from '../../api/api-error'
import { uploadMedia } from '../../api/media'
import type { FileLocation } from '../../platform/files'
import { getApiClient } from '../account/session'
import { memoizeByContext, type ServiceContext } from '../context'

/** The media key of an uploaded photo, or a JPEG on this device. */
export type SharedPhoto = string | FileLocation
export const sharedPhotosSchema = z.array(z.custom<SharedPhoto>())

const getUploadedKeys = memoizeByContext(() => new Map<string, string>())

async function uploadPhoto(context: ServiceContext, file: FileLocation): Promise<string> {
  const uploadedKeys = getUploadedKeys(context)
  const uploadId = [context.settingsStore.getState().userId, file.root, file.path].join('/')
  const key =
    uploadedKeys.get(uploadId) ??
    (await uploadMedia(
      getApiClient(context),
      await context.platform.files.createFormPart(file, 'image/jpeg')
    ))
  uploadedKeys.set(uploadId, key)
  return key
}

/** Calls `saveItem` with the media key of each photo. A retry uploads only what is still missing. */
export async function saveWithPhotos<Result>(
  context: ServiceContext,
  photos: readonly SharedPhoto[],
  saveItem: (photoKeys: string[]) => Promise<Result>
): Promise<Result> {
  async function uploadAndSave(): Promise<Result> {
    const photoKeys: string[] = []
    for (const photo of photos)
      photoKeys.push(typeof photo === 'string' ? photo : await uploadPhoto(context, photo))
    return saveItem(photoKeys)
  }

  try {
    return await uploadAndSave()
  } catch (error) {
    if (!hasErrorCode(error, 'photo_not_found')) throw error
    // The server deletes an upload that no item uses.
    getUploadedKeys(context).clear()
    return uploadAndSave()
  }
}
