import type { backup as source } from '../en/backup'
import type { Translation } from '../translation'

export const backup: Translation<typeof source> = {
  title: 'Yedekleme',
  subtitle: 'Tüm kayıtlar ve fotoğraflar tek dosyada',
  shareTitle: 'Patiyol yedeği',
  introduction: {
    title: 'Kayıtların yalnızca bu telefonda',
    message:
      'Yedek alıp bulut depolama gibi başka bir yerde sakla. Yeni telefonunda o dosyadan geri yükleyebilirsin.',
  },
  privacy: 'Dosya şifreli değildir ve yürüyüş rotalarını içerir. Kimseyle paylaşma.',
  create: 'Yedek al',
  pick: 'Dosyadan geri yükle',
  restore: 'Bu yedeği geri yükle',
  restored: 'Kayıtların geri yüklendi',
  progress: {
    create: 'Yedek hazırlanıyor…',
    inspect: 'Dosya kontrol ediliyor…',
    restore: 'Kayıtların geri yükleniyor…',
  },
  contents: {
    title: 'Bu yedekte neler var?',
    createdAt: 'Yedek tarihi',
    pets: 'Dostlar',
    vaccineDoses: 'Yapılan dozlar',
    reminders: 'Hatırlatmalar',
    walks: 'Yürüyüşler',
    savedDeals: 'Kaydedilen fırsatlar',
    photos: 'Fotoğraflar',
    notice:
      'Geri yükleme bu telefondaki kayıtların, kaydedilen fırsatların ve ayarların yerine yedektekileri koyar.',
  },
  confirm: {
    title: 'Bu telefondaki kayıtlar değiştirilsin mi?',
    message:
      '{{petNames}} için şu anki kayıtlar silinir ve geri getirilemez. Yedekte olmayan dostların QR künyesi ve kayıp ilanı da kapatılır.',
    action: 'Değiştir',
  },
  unchanged: 'Bu telefonda hiçbir şey değişmedi.',
  errors: {
    foreign: 'Bu dosya bir Patiyol yedeği değil. Uzantısı .patiyol olan bir dosya seç.',
    damaged: 'Bu yedek bozuk ya da eksik. Yeniden indir veya başka bir yedek seç.',
    oversized: 'Bir yedek en fazla {{maxMegabytes}} MB olabilir; bu dosya daha büyük.',
    newer: 'Bu yedek Patiyol’un daha yeni bir sürümünden. Uygulamayı güncelleyip tekrar dene.',
    walkActive: 'Geri yüklemeden önce yürüyüşünü bitirip kaydet.',
  },
}
