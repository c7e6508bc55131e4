import { createTransport } from 'nodemailer'

export interface MailMessage {
  to: string
  subject: string
  text: string
}

export interface MailSender {
  send(message: MailMessage): Promise<void>
}

const SMTP_TIMEOUT_MS = 8000

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async send(message) {
      await transport.sendMail({ from, ...message })
    },
  }
}
