import type { exportFiles as source } from '../en/export-files'
import type { Translation } from '../translation'

export const exportFiles: Translation<typeof source> = {
  title: 'Kayıtları dışa aktar',
  description:
    '{{name}} için hazırlanan PDF’te kimlik bilgileri, mikroçip numarası, aşılar ve ilaçlar yer alır. Takvim dosyasında ise yaklaşan dozlar bulunur.',
  pdf: { action: 'PDF oluştur', shareTitle: '{{name}}: sağlık karnesi' },
  calendar: {
    action: 'Takvim dosyası (.ics)',
    shareTitle: '{{name}}: aşı takvimi',
    empty: 'Takvime eklenecek yaklaşan bir doz yok.',
  },
  document: {
    heading: 'Patiyol sağlık karnesi · {{date}}',
    ownerPhone: 'Sahibinin telefonu',
    medicines: 'Kullandığı ilaçlar',
    plannedDoses: 'Planlanan dozlar (henüz yapılmadı)',
    givenDoses: 'Yapılan dozlar',
    none: 'Kayıt yok.',
    overdue: 'gecikti',
    columns: {
      medicine: 'İlaç',
      amount: 'Miktar',
      schedule: 'Kullanım',
      instructions: 'Açıklama',
      vaccine: 'Aşı veya uygulama',
      dueDate: 'Planlanan tarih',
      dose: 'Doz',
      givenDate: 'Yapıldığı tarih',
      vet: 'Veteriner',
      batch: 'Seri no',
    },
    footer:
      'Bu kayıtlar hayvan sahibi tarafından girilmiştir. Resmî ev hayvanı pasaportunun yerine geçmez; planlanan tarihler genel bir rehberdir.',
  },
}
