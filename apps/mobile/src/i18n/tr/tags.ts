import type { tags as source } from '../en/tags'
import type { Translation } from '../translation'

export const tags: Translation<typeof source> = {
  title: 'QR künye',
  summary: 'Bulan kişi sana ulaşabilsin',
  active: 'Etkin',
  signInToManage: 'Yönetmek için giriş yap',
  signInMessage: 'Bu künyeyi oluşturduğun hesapla giriş yap.',
  codeLabel: 'QR kod: {{name}}',
  saveImage: 'Görseli kaydet',
  print: 'Yazdır',
  contact: 'İletişim bilgileri',
  callOnly: 'Yalnızca arama',
  callAndWhatsApp: 'Arama ve WhatsApp',
  orphanedTitle: 'Bu telefonda kayıtlı olmayan dostlarının künyeleri',
  notificationsOff: 'Okutma bildirimleri sana ulaşamıyor',
  empty: {
    title: 'Evin yolu tasmasında olsun',
    message:
      'Künyeyi okutan kişi seni arayabilir ve konumunu gönderebilir. Uygulama yüklemesi gerekmez.',
    action: 'Künye oluştur',
  },
  outdated: {
    badge: 'Güncellenmeli',
    title: 'Künyedeki bilgiler eski',
    petName: 'Künyede hâlâ {{value}} adı görünüyor.',
    contactPhone: 'Künyede hâlâ {{value}} numarası görünüyor.',
    action: 'Künyeyi güncelle',
  },
  form: {
    newTitle: 'Yeni QR künye',
    editTitle: 'Künyeyi düzenle',
    privacy: 'Künyeyi okutan herkes dostunun adını ve bu numarayı görür.',
    phoneHint: 'Dostunun profiline de kaydedilir.',
    whatsApp: 'WhatsApp düğmesini göster',
    keepsCode: 'Kod değişmez, yeniden yazdırman gerekmez.',
    save: 'Künyeyi kaydet',
    saved: 'Künye kaydedildi',
  },
  revoke: {
    action: 'Künyeyi iptal et',
    question: 'Künye iptal edilsin mi?',
    message:
      'Basılı künyeler bir daha çalışmaz ve okutma geçmişi silinir. Yeni künyenin kodu farklı olur.',
    confirm: 'Künyeyi iptal et',
    done: 'Künye iptal edildi',
  },
  printout: {
    title: 'QR künye: {{name}}',
    instructions:
      '%100 boyutta yazdır. Tasmaya uyan boyu çizgisinden kes, sudan koru ve telefonunun kamerasıyla dene.',
    caption: 'Beni okut',
  },
  scans: {
    title: 'Okutmalar',
    summary: 'Künyenin okutulduğu yerler',
    mapLabel: 'Okutma haritası',
    accuracy: 'yaklaşık {{distance}} içinde',
    emptyTitle: 'Henüz okutulmadı',
    emptyMessage:
      'Biri künyeyi okutup konumunu paylaştığında sana bildirim gelir ve yeri burada görünür.',
    refresh: 'Yeniden bak',
  },
  scanner: {
    title: 'Künye okut',
    hint: 'Kamerayı tasmadaki QR koda tut.',
    locationNotice: 'Künyeyi okuttuğunda konumunu hayvanın sahibine iletiriz.',
    foreignCode: 'Bu kod bir Patiyol künyesi değil.',
    deniedTitle: 'Kamera izni kapalı',
    deniedMessage: 'Künye okutmak için telefonunun ayarlarından Patiyol’a kamera izni ver.',
  },
  finder: {
    message: 'İlgilendiğin için teşekkürler. Lütfen aileme nerede olduğumu haber ver.',
    call: 'Sahibini ara',
    whatsApp: 'WhatsApp’tan yaz',
    ownTag: 'Bu senin künyen, o yüzden konum gönderilmedi.',
    sending: 'Konumunu sahibine iletiyoruz…',
    sent: 'Konumunu sahibine ilettik.',
    notSent: 'Konumun gönderilmedi. Tekrar denemek için dokun.',
    denied: 'Sahibi yerini görebilsin diye konum izni ver.',
    rateLimited:
      'Bu künye son bir saatte çok sık okutulduğu için konumun gönderilmedi. Lütfen sahibini ara.',
    revokedTitle: 'Bu künye artık kullanılmıyor',
    revokedMessage: 'Bir veteriner, mikroçipini okutarak sahibini bulabilir.',
    findVet: 'Veteriner bul',
  },
}
