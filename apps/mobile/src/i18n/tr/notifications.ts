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
  dose: {
    weekBefore: {
      title: '{{pet}}: {{vaccine}} haftaya',
      body: 'Tarihi {{date}}. Şimdiden planlayabilirsin.',
    },
    dayBefore: {
      title: '{{pet}}: {{vaccine}} yarın',
      body: 'Tarihi {{date}}. Karnesini hazırlamayı unutma.',
    },
    dueDay: {
      title: '{{pet}}: {{vaccine}} bugün',
      body: 'Yapılınca işaretle, takvim güncel kalsın.',
    },
  },
  overdue: {
    title_one: 'Geciken {{count}} doz var',
    title_other: 'Geciken {{count}} doz var',
    more: '{{names}} ve {{omittedCount}} doz daha',
  },
  birthday: {
    title: 'İyi ki doğdun {{name}}!',
    body: '{{name}} bugün {{age}} yaşında.',
    estimatedBody: 'Tahminine göre {{name}} bugünlerde {{age}} yaşını dolduruyor.',
  },
  status: {
    title: 'Bildirimler',
    rowOn: 'Açık · sıradakileri gör',
    rowOff: 'Kapalı · hatırlatma gelmiyor',
    on: 'Bildirimler açık',
    off: 'Bildirimler kapalı',
    offDetail: 'Aşı ve ilaç hatırlatmaları sana ulaşmaz.',
    turnOn: 'Bildirimleri aç',
    nothingPlanned: 'Henüz hatırlatılacak bir şey yok',
    nothingPlannedDetail: 'Sağlık sekmesinden aşı takvimi ya da hatırlatma ekle.',
    scheduledUntil: '{{date}} tarihine kadar hepsi kurulu',
    completeDetail_one: 'Bu telefonda {{count}} bildirim sırada.',
    completeDetail_other: 'Bu telefonda {{count}} bildirim sırada.',
    truncatedDetail:
      'Telefon sınırlı sayıda bildirim tutar. Sonrakiler Patiyol’u her açtığında eklenir; biterse haber veririz.',
    failed: 'Bazı hatırlatmalar kurulamadı',
    failedDetail: 'Yeniden denemek için dokun.',
    upcoming: 'Sıradakiler',
    sendTest: 'Deneme bildirimi gönder',
    testTitle: 'Bildirimler çalışıyor',
    testBody: 'Hatırlatmaların böyle görünecek ve bu sesle gelecek.',
    testSent: 'Gönderildi. Görmediysen Rahatsız Etme ayarını kontrol et.',
    exactAlarms: 'Tam zamanında hatırlatmaya izin ver',
    exactAlarmsDetail:
      '“Alarmlar ve hatırlatıcılar” izni yoksa Android bir saate kadar gecikebilir',
    systemSettings: 'Telefon ayarları',
    systemSettingsDetail: 'Görünüm, ses ve kilit ekranı',
  },
}
