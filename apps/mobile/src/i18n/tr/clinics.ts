import type { clinics as source } from '../en/clinics'
import type { Translation } from '../translation'

export const clinics: Translation<typeof source> = {
  title: 'Acil veteriner',
  unnamed: 'Veteriner kliniği',
  call: 'Ara',
  noPhone: 'Telefon numarası kayıtlı değil',
  callFirst: 'Gitmeden önce ara',
  callFirstDetail: 'Saatler değişmiş olabilir. Klinikte hekim olduğundan emin ol.',
  noneOpen: '20 km içinde şu an açık olduğunu bildiğimiz bir klinik yok. Bunlar açık olabilir.',
  datasetDate: 'Klinik verilerinin tarihi: {{date}}',
  searchMaps: 'Harita uygulamasında ara',
  searchText: 'acil veteriner',
  groups: {
    open: 'Şu an açık',
    stale: 'Son bakıldığında açıktı',
    unknown: 'Saatleri bilinmeyenler',
  },
  status: {
    open: 'Şu an açık',
    alwaysOpen: '7/24 açık',
    openUntil: 'Açık, kapanış {{time}}',
    stale: 'Kapanmış olabilir',
    unknown: 'Saatleri bilinmiyor',
  },
  location: {
    title: 'Neredesin?',
    message: 'En yakın açık klinikleri bulmak için konumun gerekiyor.',
  },
  empty: {
    title: 'Yakınında klinik bulunamadı',
    message: 'Listemizde 20 km içinde açık bir klinik yok. Harita uygulamanda aramayı dene.',
  },
}
