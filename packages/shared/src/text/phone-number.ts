import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

/** Returns E.164, or null for an invalid number. A number without a country code is Turkish. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'TR')
  return phoneNumber?.isValid() ? phoneNumber.number : null
}

export function formatPhoneNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number
}
