import type { vaccineItems as source } from '../en/vaccine-items'
import type { Translation } from '../translation'

export const vaccineItems: Translation<typeof source> = {
  dhppi: {
    name: 'Karma aşısı',
    purpose:
      'Gençlik hastalığı, bulaşıcı hepatit, kanlı ishal (parvo) ve parainfluenzaya karşı korur. Karnede DHPPi olarak geçer.',
    note: 'Türkiye’de klinikler her yıl tekrarlar. WSAVA’ya göre gençlik hastalığı, hepatit ve parvo için 3 yılda bir yeterlidir; parainfluenza her yıl yapılır.',
  },
  hcpch: {
    name: 'Karma aşısı',
    purpose:
      'Kedi nezlesi (herpes ve calici virüsleri), gençlik hastalığı (panlökopeni) ve klamidyaya karşı korur. Karnede HCPCh olarak geçer.',
    note: 'Türkiye’de klinikler her yıl tekrarlar. WSAVA’ya göre panlökopeni için 3 yılda bir yeterlidir; klamidya her yıl yapılır.',
  },
  rabies: {
    name: 'Kuduz aşısı',
    purpose: 'Ölümcül olan ve insanlara da bulaşan kuduza karşı korur.',
    note: 'Bazı ürünlerde ilk dozdan 21 gün sonra tekrar gerekir. Veterinerin böyle söylediyse tarihi değiştir.',
  },
  bordetella: {
    name: 'Bronşin aşısı',
    purpose:
      'Köpeklerin bir araya geldiği yerlerde yayılan barınak öksürüğüne (Bordetella) karşı korur.',
    note: 'Burundan ya da ağızdan uygulanan aşılarda tek doz yeter; seriyi orada bitirebilirsin.',
  },
  lyme: {
    name: 'Lyme aşısı',
    purpose: 'Kenelerle bulaşan Lyme hastalığına karşı korur.',
    note: 'Dış parazit uygulamasının yerini tutmaz.',
  },
  leishmania: {
    name: 'Leishmania aşısı',
    purpose: 'Tatarcık sinekleriyle bulaşan Leishmania hastalığının riskini azaltır.',
    note: 'Önce kan testi yapılır. Aşı Türkiye’de bulunmayabilir.',
  },
  leptospira: {
    name: 'Leptospiroz aşısı',
    purpose: 'Durgun sulardan bulaşan ve insanlara da geçebilen leptospiroza karşı korur.',
    note: 'Karma aşının etiketinde L harfi varsa bu aşı da içindedir.',
  },
  felv: {
    name: 'Lösemi aşısı',
    purpose: 'Kediler arasında yakın temasla bulaşan lösemi virüsüne (FeLV) karşı korur.',
    note: 'Önce kan testi yapılır. Kedin evden çıkmıyorsa ilk yıldan sonra gerekip gerekmediğini veterinerine sor.',
  },
  'myxo-rhd': {
    name: 'Miksomatoz ve RHD aşısı',
    purpose: 'Miksomatoza ve tavşanların kanamalı hastalığına karşı korur.',
    note: 'Tavşan aşıları Türkiye’de bulunmayabilir.',
  },
  exam: {
    name: 'Yıllık muayene',
    purpose:
      'Kuşlar ve tavşanlar hastalıklarını belli etmez. Yıllık kontrol erken fark etmeni sağlar.',
    note: 'Egzotik hayvanlara bakan bir veteriner seç.',
  },
  polyomavirus: {
    name: 'Polyomavirüs aşısı',
    purpose: 'En çok yavru papağanlar için tehlikeli olan polyomavirüse karşı korur.',
    note: 'Kuşun için gerekli olup olmadığını veterinerine sor.',
  },
  'internal-parasites': {
    name: 'İç parazit',
    purpose: 'Bazıları insanlara da geçebilen bağırsak parazitlerini temizler.',
    note: '12 haftalık olana kadar 2 haftada bir, 6 aylık olana kadar ayda bir, sonra 3 ayda bir yapılır.',
  },
  'external-parasites': {
    name: 'Dış parazit',
    purpose: 'Pire, kene ve bunların taşıdığı hastalıklara karşı korur.',
    note: 'Bazı ürünlerin etkisi bir aydan uzun sürer. Aralığı kullandığın ürüne göre değiştir.',
  },
}
