import type { Language } from '@patiyol/shared'
import { useTranslation } from 'react-i18next'
import { getLanguage } from '../i18n/create-i18n'
import { createFormatter, type Formatter } from '../i18n/formatter'

const formatters = new Map<Language, Formatter>()

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n)
}

export function useFormatter(): Formatter {
  const { i18n } = useTranslation()
  const language = getLanguage(i18n)
  const formatter = formatters.get(language) ?? createFormatter(i18n, language)
  formatters.set(language, formatter)
  return formatter
}
