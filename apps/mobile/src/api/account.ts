import {
  authSessionSchema,
  SECOND_MS,
  type AuthSession,
  type RegisterDeviceInput,
  type RequestCodeInput,
  type VerifyCodeInput,
} from '@patiyol/shared'
import type { ApiClient } from './client'

/** The server answers only after its mail server has accepted the message. */
const CODE_REQUEST_TIMEOUT_MS = 30 * SECOND_MS

export function requestSignInCode(api: ApiClient, body: RequestCodeInput): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    path: '/auth/request',
    body,
    token: null,
    timeoutMs: CODE_REQUEST_TIMEOUT_MS,
  })
}

export function verifySignInCode(api: ApiClient, body: VerifyCodeInput): Promise<AuthSession> {
  return api.requestData(authSessionSchema, {
    method: 'POST',
    path: '/auth/verify',
    body,
    token: null,
  })
}

export function revokeToken(api: ApiClient, token: string): Promise<void> {
  return api.sendRequest({ method: 'POST', path: '/auth/sign-out', token })
}

export function requestAccountDeletion(api: ApiClient): Promise<void> {
  return api.sendRequest({ method: 'DELETE', path: '/account' })
}

export function registerDevice(api: ApiClient, body: RegisterDeviceInput): Promise<void> {
  return api.sendRequest({ method: 'PUT', path: '/devices', body })
}
