// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'
import { LANGUAGES, type Language } from '@patiyol/shared'
import { createInstance, type i18n } from 'i18next'
import { en } from './en'
import { tr } from './tr'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export function resolveLanguage(setting: Language | 'system', deviceLanguages: string[]): Language {
  if (setting !== 'system') return setting
  return (
    deviceLanguages.find((code): code is Language =>
      LANGUAGES.some(language => language === code)
    ) ?? 'en'
  )
}

export function getLanguage(instance: i18n): Language {
  return instance.language as Language
}

export function createI18n(language: Language): i18n {
  const instance = createInstance()
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, tr: { translation: tr } },
    initAsync: false,
    // Native text is never parsed as markup. Code that builds HTML escapes its own output.
    interpolation: { escapeValue: false },
  })
  return instance
}
