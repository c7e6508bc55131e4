import type { onboarding as source } from '../en/onboarding'
import type { Translation } from '../translation'

export const onboarding: Translation<typeof source> = {
  tagline: 'Aşılar, yürüyüşler ve mahallenin patileri tek uygulamada. Üstelik reklamsız.',
  chooseTheme: 'Görünümü seç',
  notificationsTitle: 'Hiçbir dozu kaçırma',
  notificationsMessage: 'Aşı ve ilaç zamanı gelince sana hatırlatalım.',
  allowNotifications: 'Bildirimlere izin ver',
  notificationsAllowed: 'Bildirimler açık',
  continueAsGuest: 'Misafir olarak devam et',
  privacy: 'Hesap gerekmez. Kayıtların bu telefonda kalır.',
}
