import type { strays as source } from '../en/strays'
import type { Translation } from '../translation'

export const strays: Translation<typeof source> = {
  title: 'Sokak hayvanı',
  edit: 'Kaydı düzenle',
  updated: '{{age}} güncellendi',
  noEarTag: 'Kayıtlı değil',
  approximate: 'Bu konum yaklaşık. Tam yerini yalnızca gönüllüleri görür.',
  signInMessage: 'Hayvanları korumak için bu kayıtları yalnızca giriş yapanlar görebilir.',
  deleteMessage: 'Kayıt, fotoğrafları ve aşılarıyla birlikte herkes için silinir.',
  unnamed: { cat: 'Sokak kedisi', dog: 'Sokak köpeği', other: 'Sokak hayvanı' },
  neutered: { yes: 'Evet', no: 'Hayır', unknown: 'Bilinmiyor' },
  fields: {
    species: 'Tür',
    name: 'Ad',
    earTag: 'Küpe numarası',
    neutered: 'Kısırlaştırıldı mı?',
    note: 'Not',
    position: 'Yaşadığı yer',
  },
  caregivers: {
    title: 'Gönüllüleri',
    none: 'Henüz yok',
    onlyYou: 'Yalnızca sen',
    count_one: '{{count}} kişi',
    count_other: '{{count}} kişi',
    youAndOthers_one: 'Sen ve {{count}} kişi daha',
    youAndOthers_other: 'Sen ve {{count}} kişi daha',
    claim: 'Gönüllüsü ol',
    leave: 'Gönüllülüğü bırak',
    left: 'Artık gönüllüsü değilsin',
  },
  vaccines: {
    title: 'Aşılar',
    none: 'Kayıtlı aşısı yok.',
    add: 'Aşı ekle',
    name: '{{number}}. aşı',
    placeholder: 'Örneğin kuduz',
    date: 'Yapıldığı tarih',
    remove: '{{number}}. aşıyı kaldır',
  },
  form: {
    newTitle: 'Hayvan ekle',
    save: 'Kaydet',
    photos: 'Fotoğraflar (en fazla {{max}})',
    tooManyPhotos: 'En fazla {{max}} fotoğraf olabilir.',
    earTag: 'Küpe numarası (isteğe bağlı)',
    privacy: 'Bu kaydı yalnızca giriş yapanlar, tam yerini ise yalnızca gönüllüleri görür.',
  },
  conflict: {
    merged:
      'Bu kaydı az önce başkası da düzenledi. Değişikliklerinizi birleştirdik; kontrol edip tekrar kaydet.',
    overlapping:
      'Aynı bilgileri az önce başkası da değiştirdi. Yazdıkların duruyor; en üstteki nota bakıp tekrar kaydet.',
    overwriteTitle: 'Kaydedersen onun girdikleri değişecek',
    moved: 'taşındı',
    cleared: 'boş bırakıldı',
  },
}
