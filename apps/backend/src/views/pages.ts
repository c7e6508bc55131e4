import { randomUUID } from 'node:crypto'
import {
  formatPhoneNumber,
  getWhatsAppUrl,
  MINUTE_MS,
  SIGN_IN_CODE_TTL_MS,
  type Language,
  type PublicTag,
} from '@patiyol/shared'
import { Eta } from 'eta'
import { TEMPLATES_DIRECTORY } from '../paths'
import { RETENTION_DAYS } from '../services/retention-periods'
import { INLINE_SCRIPT, INLINE_STYLE } from './inline-assets'
import { PAGE_TEXTS, type PageTexts } from './page-texts'

export interface Operator {
  name: string
  email: string
}

export interface DeletionForm {
  step: 'email' | 'code'
  email: string
  errorName?: keyof PageTexts['deleteAccount']['errors']
}

const eta = new Eta({ views: TEMPLATES_DIRECTORY, cache: true })

function renderPage(templateName: string, language: Language, data: object): string {
  const texts = PAGE_TEXTS[language]
  return eta.render(templateName, { ...data, language, texts, inlineStyle: INLINE_STYLE })
}

export function renderTagPage(language: Language, tag: PublicTag): string {
  return renderPage('tag', language, {
    ...tag,
    formattedPhone: formatPhoneNumber(tag.contactPhone),
    whatsAppUrl: tag.showWhatsApp ? getWhatsAppUrl(tag.contactPhone) : null,
    scanId: randomUUID(),
    inlineScript: INLINE_SCRIPT,
  })
}

export function renderLegalPage(
  language: Language,
  name: 'terms' | 'privacy',
  operator: Operator
): string {
  return renderPage(`${name}-${language}`, language, {
    operator,
    retentionDays: RETENTION_DAYS,
    codeTtlMinutes: SIGN_IN_CODE_TTL_MS / MINUTE_MS,
  })
}

export function renderDeletionPage(
  language: Language,
  { errorName, ...form }: DeletionForm
): string {
  const error = errorName && PAGE_TEXTS[language].deleteAccount.errors[errorName]
  return renderPage('delete-account', language, { ...form, error })
}

export function renderMessagePage(language: Language, name: keyof PageTexts['messages']): string {
  return renderPage('message', language, PAGE_TEXTS[language].messages[name])
}
