export interface RequestOptions {
  token?: string
  /** Sent as JSON, unless it is form data. */
  body?: unknown
  headers?: Record<string, string>
}

export interface ApiResponse {
  status: number
  headers: Headers
  /** Parsed when it is JSON, and otherwise text. */
  body: unknown
}

export async function sendRequest(
  baseUrl: string,
  route: string,
  { token, body, headers }: RequestOptions = {}
): Promise<ApiResponse> {
  const [method, path] = route.split(' ')
  const isForm = body instanceof FormData || body instanceof URLSearchParams
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isForm ? body : JSON.stringify(body),
  })
  const isJson = response.headers.get('content-type')?.includes('json')
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  }
}
