import type { notifications as source } from '../en/notifications'
import type { Translation } from '../translation'

export const notifications: Translation<typeof source> = {
  reminderChannel: 'Hatırlatmalar ({{sound}})',
  alertChannel: 'Yakındaki uyarılar ve künye okutmaları',
  soundPacks: { system: 'Sistem sesi', chime: 'Çan', dog: 'Köpek', cat: 'Kedi', bird: 'Kuş' },
  truncation: {
    title: 'Hatırlatmaların sürmesi için Patiyol’u aç',
    body: 'Zamanı gelen bir hatırlatman var. Görmek ve sonrakileri kurmak için uygulamayı aç.',
  },
}
