import { addDays, type CalendarDate } from '@patiyol/shared'

export function createSampleDealCsv(today: CalendarDate): string {
  return `partner;category;code;expires_at;min_spend;url;city;species;title;description;terms;title_en;description_en;terms_en
Sample Pet Shop;food;YAVRU20;${addDays(today, 2)};750;https://petshop.example/yavru;;dog;Yavru köpek mamasında %20 indirim;Tüm kuru yavru köpek mamalarında geçerli.;Kişi başı bir kez;20% off puppy food;Valid on all dry puppy food.;One use per customer
Sample Groomer;grooming;TIRAS150;${addDays(today, 52)};;;İstanbul;dog cat;Tam bakımda ₺150 indirim;Kadıköy şubesinde banyo, tıraş ve tırnak kesimi.;Hafta içi geçerli, kodu kasada göster;₺150 off a full groom;Bath, cut and nail trim at the Kadıköy branch.;Weekdays, show the code at the till
Sample Market;food;MAMA3;${addDays(today, 83)};;https://market.example/yas-mama;;cat;Yaş mamada 3 al 2 öde;85 g yaş kedi mamalarında geçerli.;Yeni müşterilere özel;3 for 2 on wet food;Valid on 85 g pouches of wet cat food.;New customers
Sample Clinic;clinic;KONTROL10;${addDays(today, 30)};;;Ankara;;Yıllık kontrolde %10 indirim;Genel muayene ve diş kontrolü.;Randevu gerekir;10% off a yearly checkup;General exam and dental check.;By appointment
Sample Bird Shop;food;YEM15;${addDays(today, 21)};249,90;;İzmir;bird rabbit;Yem ve kuru otta %15 indirim;Paketli kuş yemi ve tavşan otunda geçerli.;Diğer kampanyalarla birleşmez;15% off seed and hay;Valid on packaged bird seed and rabbit hay.;Not with other offers
`
}
