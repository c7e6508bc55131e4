import type { Language } from '@patiyol/shared'

const en = {
  privacy: 'Privacy',
  terms: 'Terms of use',
  tag: {
    greeting: "Hello, I'm",
    request: 'I may be lost. Please let my family know.',
    call: 'Call the owner',
    whatsApp: 'Message on WhatsApp',
    pending: 'Allow location, and the owner will see where you are. Nobody else will.',
    sent: 'Your location was sent to the owner. Thank you! Please call them too.',
    failed: "Your location couldn't be sent. Try again, or call the owner.",
    limited:
      "This tag was scanned many times, so your location wasn't sent. Please call the owner.",
    retry: 'Send my location',
  },
  deleteAccount: {
    title: 'Delete your account',
    deletedTitle: 'Deleted for good',
    deleted:
      'Your email address, map pins, stray records, photos, votes, lost alerts and QR tags. Printed tags stop working.',
    keptTitle: 'Kept',
    kept: 'The pets, health records and walks on your phone, and stray records that have other caregivers, with their photos.',
    emailLabel: 'Email address of your account',
    sendCode: 'Send a code',
    codeSent: 'We sent a code to',
    codeLabel: '6-digit code',
    confirm: 'Delete my account',
    resendCode: 'Send a new code',
    errors: {
      emailInvalid: 'Check the email address.',
      codeInvalid: "That code isn't right. Check it and try again.",
      codeExpired: 'That code no longer works. Ask for a new one.',
      rateLimited: 'Too many tries. Try again in an hour.',
      mailUnavailable: "We couldn't send the email. Try again in a few minutes.",
    },
  },
  messages: {
    accountDeleted: {
      title: 'Your account is deleted',
      description: 'The records on your phone are still there. You can use Patiyol as a guest.',
    },
    accountNotFound: {
      title: 'No account to delete',
      description: 'This email address has no Patiyol account. You may have used another one.',
    },
    tagNotFound: {
      title: "This tag isn't active",
      description:
        'If you have found this animal, a vet can read its microchip to reach the owner.',
    },
    serverError: {
      title: 'Something went wrong',
      description: 'Please reload this page in a moment.',
    },
  },
}

export type PageTexts = typeof en

const tr: PageTexts = {
  privacy: 'Gizlilik',
  terms: 'Kullanım koşulları',
  tag: {
    greeting: 'Merhaba, ben',
    request: 'Kaybolmuş olabilirim. Lütfen aileme haber ver.',
    call: 'Sahibini ara',
    whatsApp: "WhatsApp'tan yaz",
    pending: 'Konum izni verirsen nerede olduğumuzu yalnızca ailem görür.',
    sent: 'Konumun aileme gönderildi, teşekkürler! Yine de aramayı unutma.',
    failed: 'Konumun gönderilemedi. Tekrar dene ya da sahibini ara.',
    limited: 'Bu künye çok kez okutulduğu için konumun gönderilmedi. Lütfen sahibini ara.',
    retry: 'Konumumu gönder',
  },
  deleteAccount: {
    title: 'Hesabını sil',
    deletedTitle: 'Kalıcı olarak silinecekler',
    deleted:
      'E-posta adresin, harita işaretlerin, sokak hayvanı kayıtların, fotoğrafların, oyların, kayıp ilanların ve QR künyelerin. Basılı künyeler artık çalışmaz.',
    keptTitle: 'Kalacaklar',
    kept: 'Telefonundaki hayvan profilleri, sağlık kayıtları ve yürüyüşler. Başka gönüllüsü olan sokak hayvanlarının kayıtları da fotoğraflarıyla birlikte kalır.',
    emailLabel: 'Hesabının e-posta adresi',
    sendCode: 'Kod gönder',
    codeSent: 'Kodu şu adrese gönderdik:',
    codeLabel: '6 haneli kod',
    confirm: 'Hesabımı sil',
    resendCode: 'Yeni kod gönder',
    errors: {
      emailInvalid: 'E-posta adresini kontrol et.',
      codeInvalid: 'Kod yanlış. Kontrol edip tekrar dene.',
      codeExpired: 'Bu kod artık geçerli değil. Yeni bir kod iste.',
      rateLimited: 'Çok fazla deneme yapıldı. Bir saat sonra tekrar dene.',
      mailUnavailable: 'E-postayı gönderemedik. Birkaç dakika sonra tekrar dene.',
    },
  },
  messages: {
    accountDeleted: {
      title: 'Hesabın silindi',
      description: "Telefonundaki kayıtlar duruyor. Patiyol'u misafir olarak kullanabilirsin.",
    },
    accountNotFound: {
      title: 'Silinecek bir hesap yok',
      description:
        'Bu adresle açılmış bir Patiyol hesabı yok. Başka bir adres kullanmış olabilirsin.',
    },
    tagNotFound: {
      title: 'Bu künye kullanımda değil',
      description: 'Bu hayvanı bulduysan bir veteriner mikroçipini okuyup sahibine ulaşabilir.',
    },
    serverError: {
      title: 'Bir sorun oluştu',
      description: 'Lütfen birazdan sayfayı yenile.',
    },
  },
}

export const PAGE_TEXTS: Record<Language, PageTexts> = { en, tr }
