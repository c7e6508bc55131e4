import type { account as source } from '../en/account'
import type { Translation } from '../translation'

export const account: Translation<typeof source> = {
  title: 'Hesap',
  guestSummary: 'Haritaya eklemek, kayıp ilanı vermek ve QR künye oluşturmak için',
  signedIn: 'Giriş yapıldı',
  notFoundTitle: 'Artık yayında değil',
  signIn: {
    title: 'Giriş yap',
    requiredTitle: 'Görmek için giriş yap',
    intro:
      'Mahallendeki hayvanlara yardım etmek için giriş yap. Dostlarının kayıtları bu telefonda kalır.',
    email: 'E-posta',
    emailHint: 'Şifre yok; sana bir kod göndereceğiz. Adresini diğer kullanıcılar göremez.',
    sendCode: 'Kod gönder',
    sending: 'Gönderiliyor…',
    codeTitle: 'Kodu gir',
    codeSent: 'Kodu şu adrese gönderdik:',
    code: '6 haneli kod',
    codeHint: 'Kod {{minutes}} dakika geçerli. Gelmediyse spam klasörüne bak.',
    codeIncomplete: 'E-postadaki 6 haneli kodu yaz.',
    verifying: 'Kontrol ediliyor…',
    resend: 'Yeni kod gönder',
    resent: 'Yeni bir kod gönderdik',
    changeEmail: 'Adresi değiştir',
    doneTitle: 'Giriş yaptın',
  },
  legal: {
    consent:
      'Giriş yaparak kullanım koşullarını kabul etmiş olursun. Hakaret içeren veya asılsız paylaşımlara izin verilmez.',
    terms: 'Kullanım koşulları',
    privacy: 'Gizlilik politikası',
  },
  alerts: {
    title: 'Yakın çevre uyarıları',
    summary: '1\u00a0km içinde zehir, 5\u00a0km içinde kayıp ilanı',
    question: 'Çevrende olanlardan haberin olsun mu?',
    description:
      '1\u00a0km içinde zehir bildirilirse ya da 5\u00a0km içinde bir hayvan kaybolursa sana haber veririz.',
    privacy:
      'Patiyol’u her açtığında konumun yaklaşık 100 metreye yuvarlanarak gönderilir. Yalnızca son konumun saklanır; diğer kullanıcılar göremez.',
    allow: 'Uyarıları aç',
    blocked: 'Uyarılar sana ulaşamıyor',
    needsNotifications: 'Patiyol için bildirimlere izin ver.',
    needsLocation: 'Patiyol’un konumunu kullanmasına izin ver.',
  },
  signOut: {
    title: 'Çıkış yap',
    question: 'Çıkış yapılsın mı?',
    message:
      'Bu telefona yakın çevre uyarıları ve QR künye bildirimleri gelmez. Dostların, sağlık kayıtların ve yürüyüşlerin silinmez.',
    done: 'Çıkış yaptın',
  },
  deletion: {
    title: 'Hesabı sil',
    question: 'Hesabın silinsin mi?',
    message:
      'Haritaya eklediklerin, oyların, paylaştığın fotoğraflar, kayıp ilanların, QR künyelerin ve başka gönüllüsü olmayan sokak hayvanı kayıtların kalıcı olarak silinir. Basılı künyeler çalışmaz. Bu telefondaki dostların, sağlık kayıtların ve yürüyüşlerin silinmez.',
    done: 'Hesabın silindi',
  },
  report: {
    title: 'Şikâyet et',
    intro: 'Bu paylaşımı bir moderatör inceleyecek. Paylaşan kişi kimin şikâyet ettiğini göremez.',
    reason: 'Sorun ne?',
    reasons: {
      inaccurate: 'Doğru değil',
      spam: 'Spam veya reklam',
      offensive: 'Hakaret içeriyor',
      harmful: 'Hayvanlar için riskli',
      other: 'Başka bir sorun',
    },
    send: 'Şikâyeti gönder',
    sent: 'Teşekkürler. Bir moderatör inceleyecek.',
  },
  blocks: {
    title: 'Engellenenler',
    action: 'Paylaşanı engelle',
    confirmTitle: 'Bu kişi engellensin mi?',
    confirmMessage:
      'Tehlike uyarıları dâhil hiçbir paylaşımını görmezsin. Engeli Ayarlar’dan kaldırabilirsin.',
    confirm: 'Engelle',
    blocked: 'Engellendi. Paylaşımları gizlendi.',
    unblock: 'Engeli kaldır',
    unblocked: 'Engel kaldırıldı. Paylaşımlarını yeniden göreceksin.',
    emptyTitle: 'Kimseyi engellemedin',
    emptyMessage:
      'Birinin paylaşımlarını gizlemek için haritada paylaşımını açıp “Daha fazla”ya dokun.',
    authors: {
      hazard: 'Tehlike bildiren kişi',
      bowl: 'Kap ekleyen kişi',
      shelter: 'Kulübe ekleyen kişi',
      stray: 'Sokak hayvanı ekleyen kişi',
      lost: 'Kayıp ilanı veren kişi',
    },
  },
  offline: {
    title: 'Çevrimdışısın',
    refreshFailed: 'Yenilenemedi. Tekrar denemek için dokun.',
    age: 'Son güncelleme: {{age}}',
    noData: 'Burası için kayıtlı bilgi yok.',
    writesBlocked: 'İnternete bağlanınca gönderebilirsin.',
    loadsLater: 'İnternete bağlandığında kendiliğinden yüklenecek.',
  },
  errors: {
    offline: 'Çevrimdışısın. İnternete bağlanıp tekrar dene.',
    unreachable: 'Patiyol’a ulaşılamadı. Bağlantını kontrol edip tekrar dene.',
    response_invalid:
      'Gelen yanıt okunamadı. Wi-Fi ağı giriş istiyor olabilir; sorun sürerse uygulamayı güncelle.',
    sign_in_required: 'Devam etmek için giriş yap.',
    validation_failed: 'Girdiğin bilgilerden biri kabul edilmedi. Kontrol edip tekrar dene.',
    code_invalid: 'Kod doğru değil. Son gelen e-postaya bakıp tekrar dene.',
    code_expired: 'Bu kod artık geçerli değil. Yeni bir kod iste.',
    image_invalid: 'Fotoğraf okunamadı. Başka bir fotoğraf seç.',
    photo_not_found: 'Fotoğraf yüklenemedi. Kaldırıp yeniden ekle.',
    unauthenticated: 'Oturumun sona erdi. Yeniden giriş yapmak için tekrar dene.',
    forbidden: 'Bunu değiştirme yetkin yok.',
    account_banned: 'Bu hesap, kullanım koşullarına uymadığı için askıya alındı.',
    hazard_confirmed:
      'Bu tehlikeyi başkası da doğruladığı için artık düzenleyemez veya geri çekemezsin.',
    not_found: 'Bu paylaşım kaldırılmış ya da bağlantısı artık geçerli değil.',
    item_inactive: 'Bu tehlike için zaten “Artık yok” denmiş.',
    version_conflict: 'Sen düzenlerken bu kaydı başkası değiştirdi.',
    alert_already_active: 'Bu dostun için yayında olan bir kayıp ilanı zaten var.',
    already_answered: 'Bu fırsat için daha önce yanıt verdin.',
    payload_too_large: 'Dosya çok büyük. Daha küçük bir fotoğraf seç.',
    rate_limited: 'Çok fazla deneme yaptın. Biraz bekleyip tekrar dene.',
    quota_exceeded: 'Bugünkü sınıra ulaştın. Yarın tekrar dene.',
    internal_error: 'Bizden kaynaklanan bir sorun oluştu. Lütfen tekrar dene.',
    service_unavailable: 'Patiyol şu an hizmet veremiyor. Birkaç dakika sonra tekrar dene.',
    mail_unavailable:
      'E-postayı gönderemedik. Adresi kontrol et ya da birkaç dakika sonra tekrar dene.',
  },
}
