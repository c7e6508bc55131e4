import type { MailMessage, MailSender } from '@patiyol/backend/src/adapters/mail-sender'

export class FakeMailSender implements MailSender {
  /** Oldest first. */
  messages: MailMessage[] = []

  async send(message: MailMessage): Promise<void> {
    this.messages.push(message)
  }

  getLatestCode(email: string): string {
    const message = this.messages.findLast(({ to }) => to === email.toLowerCase())
    const code = message?.text.match(/\b\d{6}\b/)?.[0]
    if (!code) throw new Error(`no code was mailed to ${email}`)
    return code
  }
}
