import type { PushPayload, PushSender } from '@patiyol/backend/src/adapters/push-sender'

// The limit of both APNs and FCM.
const MAX_PAYLOAD_BYTE_COUNT = 4096

export class FakePushSender implements PushSender {
  /** Oldest first. */
  messages: { token: string; payload: PushPayload }[] = []

  async send(token: string, payload: PushPayload): Promise<void> {
    const byteCount = Buffer.byteLength(JSON.stringify(payload))
    if (byteCount > MAX_PAYLOAD_BYTE_COUNT) {
      throw new Error(
        `payload must be at most ${MAX_PAYLOAD_BYTE_COUNT} bytes, received ${byteCount}`
      )
    }
    this.messages.push({ token, payload })
  }
}
