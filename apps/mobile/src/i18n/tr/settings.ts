import type { settings as source } from '../en/settings'
import type { Translation } from '../translation'

export const settings: Translation<typeof source> = {
  title: 'Ayarlar',
  appearance: 'Görünüm',
  theme: 'Tema',
  themes: { light: 'Açık', oled: 'Koyu (OLED)' },
  language: 'Dil',
  languages: { system: 'Cihaz dili', tr: 'Türkçe', en: 'English' },
  walks: 'Yürüyüş',
  walkerWeight: 'Kilon',
  walkerWeightField: 'Kilon (kg)',
  walkerWeightHint: 'Yalnızca kalori tahmini için kullanılır',
  invalidWalkerWeight: '{{min}} ile {{max}} kg arasında bir değer yaz.',
  reminders: 'Hatırlatmalar',
  sound: 'Bildirim sesi',
  previewSound: 'Dinle: {{name}}',
  data: 'Verilerin',
  crashReports: 'Çökme raporu gönder',
  crashReportsHint: 'Teknik ayrıntılar Firebase Crashlytics’e iletilir',
  about: {
    title: 'Patiyol hakkında',
    version: 'Sürüm {{version}}',
    sources: 'Aşı takvimlerinin kaynakları',
    wsava: 'WSAVA 2024 aşılama kılavuzu',
    wsavaDetail: 'Köpek ve kedi serileri için Squires ve ark. ile ürün prospektüsleri',
    turkishSchedule: 'Türkiye aşı takvimi',
    turkishScheduleDetail:
      'Yıllık kuduz aşısı mevzuata, yıllık tekrarlar ve parazit uygulamaları klinik pratiğe dayanır. İkincil kaynaklardan derlenmiştir.',
    notReviewed:
      'Bu takvimler bir veteriner hekim tarafından incelenmedi ve hiçbir kurumun onayını taşımıyor.',
    licenses: 'Açık kaynak lisansları',
  },
}
