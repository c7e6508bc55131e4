import type { DevicePlatform } from '@patiyol/shared'
import { z } from 'zod'

export interface PushPayload {
  platform: DevicePlatform
  title: string
  body: string
  data: { url: string }
}

export interface PushSender {
  /** Rejects with UnregisteredTokenError when the token will never work again. */
  send(token: string, payload: PushPayload): Promise<void>
}

export class UnregisteredTokenError extends Error {}

const BUNDLE_ID = 'app.patiyol'
const ANDROID_CHANNEL_ID = 'alerts'
const GATEWAY_TIMEOUT_MS = 10_000
// "BadDeviceToken" and "ExpiredProviderToken" are left out: both can be configuration faults.
const UNREGISTERED_PATTERN =
  /unregistered|not.?registered|ExpiredToken|requested entity was not found/i

const gatewayResponseSchema = z.object({
  logs: z.array(z.object({ type: z.string().optional(), error: z.string().optional() })).nullish(),
})

function toGorushNotification(token: string, payload: PushPayload): object {
  const { platform, title, body, data } = payload
  const notification = { tokens: [token], title, message: body }
  // expo-notifications reads custom data from the key `body`. FCM data values must be strings.
  return platform === 'ios'
    ? {
        ...notification,
        platform: 1,
        topic: BUNDLE_ID,
        sound: 'default',
        data: { ...data, body: data },
      }
    : {
        ...notification,
        platform: 2,
        priority: 'high',
        android: { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID } },
        data: { ...data, body: JSON.stringify(data) },
      }
}

/** Posts to a gorush gateway, which must run with `core.sync: true` to report failures. */
export function createGatewayPushSender(gatewayUrl: string): PushSender {
  const endpoint = `${gatewayUrl.replace(/\/$/, '')}/api/push`
  return {
    async send(token, payload) {
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [toGorushNotification(token, payload)] }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      })
      const responseText = await response.text()
      if (!response.ok) throw new Error(`push gateway answered status ${response.status}`)
      const { logs } = gatewayResponseSchema.parse(JSON.parse(responseText))
      const failure = logs?.find(({ type, error }) => error || type === 'failed-push')
      if (!failure) return
      const message = `push gateway reported: ${failure.error?.replaceAll(token, '<token>')}`
      throw UNREGISTERED_PATTERN.test(failure.error ?? '')
        ? new UnregisteredTokenError(message)
        : new Error(message)
    },
  }
}
