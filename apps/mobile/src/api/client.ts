import { errorResponseSchema, SECOND_MS } from '@patiyol/shared'
import axios, { type AxiosResponse } from 'axios'
import type { z } from 'zod'
import { ApiError, type RequestErrorCode } from './api-error'

const DEFAULT_TIMEOUT_MS = 12 * SECOND_MS
/** A reverse proxy sends these statuses without our error body. */
const PROXY_ERROR_CODES: Record<number, RequestErrorCode> = {
  413: 'payload_too_large',
  429: 'rate_limited',
}

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  query?: Record<string, string | number>
  body?: unknown
  /** Overrides the session's token; null sends none. */
  token?: string | null
  timeoutMs?: number
  signal?: AbortSignal
}

export interface TaggedData<Data> {
  data: Data
  etag: string | null
}

/** Each method rejects with an ApiError. */
export interface ApiClient {
  requestData<Data>(schema: z.ZodType<Data>, request: ApiRequest): Promise<Data>
  /** A conditional request. Resolves to null when the resource still has `etag`. */
  requestIfChanged<Data>(
    schema: z.ZodType<Data>,
    request: ApiRequest,
    etag: string | null
  ): Promise<TaggedData<Data> | null>
  /** Ignores the response body. */
  sendRequest(request: ApiRequest): Promise<void>
}

interface ApiClientOptions {
  baseUrl: string
  isOnline: () => boolean
  getToken: () => Promise<string | null>
  onTokenRejected: (token: string) => Promise<void>
}

function toApiError({ status, data }: AxiosResponse): ApiError {
  const error = errorResponseSchema.safeParse(data).data?.error
  return error
    ? new ApiError(error.code, `${error.message} (requestId ${error.requestId})`)
    : new ApiError(
        PROXY_ERROR_CODES[status] ?? 'unreachable',
        `HTTP ${status} without an error body`
      )
}

function parseBody<Data>(schema: z.ZodType<Data>, response: AxiosResponse): Data {
  const result = schema.safeParse(response.data)
  if (result.success) return result.data
  const fieldPath = result.error.issues[0]?.path.join('.')
  throw new ApiError('response_invalid', `Response violates its schema at "${fieldPath}"`)
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const httpClient = axios.create({ baseURL: options.baseUrl, validateStatus: null })

  async function fetchResponse(request: ApiRequest, etag?: string | null): Promise<AxiosResponse> {
    if (!options.isOnline()) throw new ApiError('offline', 'The device has no connection')
    const sessionToken = request.token === undefined ? await options.getToken() : null
    const token = request.token ?? sessionToken
    const response = await httpClient
      .request({
        method: request.method ?? 'GET',
        url: request.path,
        params: request.query,
        data: request.body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(etag && { 'If-None-Match': etag }),
          // Without it axios labels the body as URL-encoded, which Android rejects for a FormData.
          ...(request.body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        },
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal: request.signal,
      })
      .catch((error: Error) => {
        // An AxiosError holds the request headers, so it is not kept as the cause.
        throw new ApiError('unreachable', error.message)
      })
    if (response.status < 300 || (etag && response.status === 304)) return response

    const error = toApiError(response)
    if (sessionToken && error.code === 'unauthenticated')
      await options.onTokenRejected(sessionToken)
    throw error
  }

  return {
    async requestData(schema, request) {
      return parseBody(schema, await fetchResponse(request))
    },
    async requestIfChanged(schema, request, etag) {
      const response = await fetchResponse(request, etag)
      if (response.status === 304) return null
      return { data: parseBody(schema, response), etag: response.headers.etag ?? null }
    },
    async sendRequest(request) {
      await fetchResponse(request)
    },
  }
}
