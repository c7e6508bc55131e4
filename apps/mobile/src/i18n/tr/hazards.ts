import type { hazards as source } from '../en/hazards'
import type { Translation } from '../translation'

export const hazards: Translation<typeof source> = {
  types: { glass: 'Cam', poison: 'Zehir', pesticide: 'İlaçlama', other: 'Diğer' },
  titles: { glass: 'Cam kırığı', poison: 'Zehir şüphesi', pesticide: 'İlaçlama', other: 'Tehlike' },
  detailTitle: 'Tehlike bildirimi',
  reported: '{{age}} bildirildi',
  retract: 'Bildirimi geri çek',
  findVet: 'Dostum bir şey yedi: veteriner bul',
  vetAdvice:
    'Dostunun burada bir şey yediğinden şüpheleniyorsan hemen veterineri ara. Belirti çıkmasını bekleme.',
  share: 'Uyarıyı paylaş',
  shareText: 'Patiyol uyarısı: {{title}} ({{time}})',
  status: {
    confirmed: '{{count}} kişi doğruladı, en son {{age}}',
    confirmedNow: '{{count}} kişi doğruladı, az önce',
    unconfirmed: 'Henüz doğrulanmadı',
    lastSeen: 'Son görülme: {{age}}',
    daysLeft_one: '{{count}} gün kaldı',
    daysLeft_other: '{{count}} gün kaldı',
    hoursLeft: '{{count}} saat kaldı',
    reportedGone: '“Artık yok” diyen var',
    resolved: 'Artık orada olmadığı bildirildi',
    expired: '7 gündür kimse doğrulamadı',
    stayCareful: 'Haritadan kaldırıldı. Yine de burada dikkatli ol.',
  },
  votes: {
    confirm: 'Hâlâ var',
    resolve: 'Artık yok',
    own: { confirm: 'Doğruladın', resolve: '“Artık yok” dedin' },
    removed: 'Teşekkürler. Haritadan kaldırıldı.',
    needsSecond:
      'Teşekkürler. Bir kişi daha “Artık yok” diyene kadar zehir uyarısı haritada kalır.',
  },
  form: {
    newTitle: 'Tehlike bildir',
    editTitle: 'Bildirimi düzenle',
    type: 'Ne gördün?',
    radius: 'Ne kadar alana yayılmış?',
    audience: 'Bildirimi herkes görebilir; kimin gönderdiği görünmez.',
    poisonAudience:
      '1 km içindekilere uyarı gider. Bildirimi herkes görebilir; kimin gönderdiği görünmez.',
    send: 'Bildir',
    saveDraft: 'Taslak olarak kaydet',
    oldDraft: 'Bunu {{age}} kaydettin. Yalnızca hâlâ orada olabileceğini düşünüyorsan gönder.',
    keptAsDraft: 'Bildirimin taslak olarak da kaydedildi.',
    outcomes: {
      reported: 'Bildirildi. Uyardığın için teşekkürler!',
      confirmed: 'Doğrulandı. Uyarı 7 gün daha haritada kalacak.',
      edited: 'Bildirimin güncellendi',
      drafted: 'Taslak kaydedildi. İnternete bağlanınca Harita’dan gönder.',
    },
  },
  duplicate: {
    title: 'Gördüğün bu mu?',
    message:
      'İşaretlediğin yerin {{distance}} çevresinde aynı türden bir bildirim var. Doğrularsan uyarı 7 gün daha haritada kalır.',
    confirm: 'Evet, doğrula',
    create: 'Hayır, ayrıca bildir',
  },
  drafts: {
    title: 'Gönderilmemiş bildirimler',
    count_one: '{{count}} bildirim gönderilmeyi bekliyor',
    count_other: '{{count}} bildirim gönderilmeyi bekliyor',
    subtitle: '{{age}} kaydedildi · göndermek için dokun',
    delete: 'Taslağı sil',
    deleteQuestion: 'Gönderilmemiş bildirim silinsin mi?',
  },
  nearby: {
    title: 'Tehlike listesi',
    fromYou: '3 km çevrendekiler, yakından uzağa',
    fromCenter: 'Harita merkezinin 3 km çevresi, yakından uzağa',
    confirmations: '{{count}}\u00a0doğrulama',
    emptyTitle: '3 km içinde bildirim yok',
    emptyMessage: 'Her tehlike bildirilmeyebilir; dostunun yerde bulduklarına dikkat et.',
  },
  warning: {
    attention: 'Dikkat!',
    written: '{{title}} bildirildi, {{distance}} m uzakta',
    spoken: '{{distance}} metre ötede {{title}} bildirildi',
    here: '{{title}} bildirilen alandasın',
    others_one: 'Çevrede {{count}} bildirim daha var.',
    others_other: 'Çevrede {{count}} bildirim daha var.',
    advice: {
      glass: 'Patilere dikkat et.',
      poison: 'Tasmayı kısa tut, yerden bir şey yemesine izin verme.',
      pesticide: 'Çimlerden ve su birikintilerinden uzak dur.',
      other: 'Dostunu yanından ayırma.',
    },
    unavailable: 'Buradaki tehlike bildirimleri internete bağlanınca yüklenecek.',
  },
  passed: {
    title: 'Yanından geçtiğin tehlikeler',
    question: 'Hâlâ oradalar mı? Yalnızca yerini gördüysen yanıtla.',
    offline: 'İnternete bağlanınca hâlâ orada olup olmadıklarını bildirebilirsin.',
    time: 'Geçiş saati: {{time}}',
  },
}
