import { MAX_MEDIA_BYTE_COUNT, MEDIA_FIELD_NAME } from '@patiyol/shared'
import type { Request, Response } from 'express'
import multer from 'multer'
import { ApiError, getErrorCode } from '../errors'

const parseMultipart = multer({
  limits: { fileSize: MAX_MEDIA_BYTE_COUNT, files: 1, fields: 0 },
}).single(MEDIA_FIELD_NAME)

export function readUpload(request: Request, response: Response): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    parseMultipart(request, response, (error: unknown) => {
      if (!error && request.file) return resolve(request.file.buffer)
      reject(
        getErrorCode(error) === 'LIMIT_FILE_SIZE'
          ? new ApiError('payload_too_large', `file must be at most ${MAX_MEDIA_BYTE_COUNT} bytes`)
          : new ApiError(
              'validation_failed',
              `body must be one multipart file named ${MEDIA_FIELD_NAME}`
            )
      )
    })
  })
}
