import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import type { FileLocation, Pickers } from '../files'
import { moveFile } from './files'

const JPEG_QUALITY = 0.85

async function moveToCache(sourceUri: string, extension: string): Promise<FileLocation> {
  const file: FileLocation = { root: 'cache', path: `picked/${randomUUID()}${extension}` }
  await moveFile(sourceUri, file)
  return file
}

/** Encoding from pixels drops all metadata, which can hold the GPS position of the user's home. */
async function encodeJpeg(sourceUri: string, maxWidthPx: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri)
  let image = await context.renderAsync()
  try {
    if (image.width > maxWidthPx) {
      const fullSizeImage = image
      image = await context.resize({ width: maxWidthPx }).renderAsync()
      fullSizeImage.release()
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
  } finally {
    image.release()
    context.release()
  }
}

export const pickers: Pickers = {
  async pickPhotos({ maxCount, maxWidthPx }) {
    // allowsEditing would switch iOS to its legacy picker.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: maxCount > 1,
    })
    const photos: FileLocation[] = []
    // One at a time: a decoded camera photo takes up to 200 MB.
    for (const { uri, type } of assets ?? []) {
      photos.push(await moveToCache(await encodeJpeg(uri, maxWidthPx), '.jpg'))
      // The picker's copy has the metadata. Android makes no copy of a file of unknown type.
      if (type === 'image') new File(uri).delete()
    }
    return photos
  },
  async pickDocument() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    return assets?.[0] ? moveToCache(assets[0].uri, '') : null
  },
}
