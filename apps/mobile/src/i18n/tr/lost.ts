import type { lost as source } from '../en/lost'
import type { Translation } from '../translation'

export const lost: Translation<typeof source> = {
  title: 'Kayıp ilanı',
  summary: '5 km içindekilere haber verir',
  pinLabel: 'Kayıp: {{name}}',
  nearby: 'Yakındaki kayıplar',
  missing: 'Aranıyor',
  reported: '{{age}} bildirildi',
  until: '{{date}} tarihine kadar haritada',
  lastSeen: 'Son görüldüğü yer',
  call: 'Ara: {{phoneNumber}}',
  ownPhone: 'İlanı gören herkes seni {{phoneNumber}} numarasından arayabilir.',
  noPhone: 'Sahibi numarasını paylaşmadı. Bulursan tasmasında künye var mı diye bak.',
  found: 'Bulundu! Aramaya katılan herkese teşekkürler.',
  expired: 'Bu ilanın 14 günlük süresi doldu.',
  renew: 'Hâlâ kayıp mı? Yeni ilan ver',
  form: {
    title: 'Kayıp ilanı ver',
    intro: '5 km içindekilere bildirim gider, ilan 14 gün boyunca haritada kırmızı görünür.',
    pet: 'Kim kayboldu?',
    openActive: 'Bu dostun için zaten bir ilan var. İlanı aç.',
    showPhone: 'Telefon numaramı göster',
    phoneShown: 'İlanı gören herkes seni arayabilir.',
    phoneHidden: 'Numaran gizliyken bulan kişi sana yalnızca tasmadaki künyeden ulaşabilir.',
    notePlaceholder: 'Rengi, tasması, ne zaman ve ne yöne gittiği',
    publish: 'İlanı yayınla',
    published: 'İlanın yayında',
  },
  resolve: {
    action: 'Bulundu olarak işaretle',
    question: '{{name}} bulundu mu?',
    message: 'İlan herkesin haritasından kalkar.',
    confirm: 'Evet, bulundu',
  },
}
