import type { vaccines as source } from '../en/vaccines'
import type { Translation } from '../translation'

export const vaccines: Translation<typeof source> = {
  sections: { vaccines: 'Aşılar', reminders: 'Hatırlatmalar', history: 'Geçmiş' },
}
