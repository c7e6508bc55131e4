import type { Language, Species } from '@patiyol/shared'

export interface PushMessage {
  url: string
  texts: Record<Language, { title: string; body: string }>
}

const SPECIES_NAMES: Record<Language, Record<Species, string>> = {
  tr: { dog: 'köpek', cat: 'kedi', bird: 'kuş', rabbit: 'tavşan', other: 'hayvan' },
  en: { dog: 'dog', cat: 'cat', bird: 'bird', rabbit: 'rabbit', other: 'pet' },
}

export function createPoisonMessage(pointId: string): PushMessage {
  return {
    url: `patiyol://points/${pointId}`,
    texts: {
      tr: {
        title: 'Yakınında zehir şüphesi',
        body: '1 km içinde zehir bildirildi. Dışarı çıkmadan önce yerine bak.',
      },
      en: {
        title: 'Suspected poison nearby',
        body: 'Poison was reported within 1 km. See where before you head out.',
      },
    },
  }
}

export function createLostMessage(alert: {
  id: string
  petName: string
  species: Species
}): PushMessage {
  const { id, petName, species } = alert
  return {
    url: `patiyol://lost/${id}`,
    texts: {
      tr: {
        title: `Yakınında kayıp ${SPECIES_NAMES.tr[species]}: ${petName}`,
        body: 'Son görüldüğü yere bak, etrafına göz kulak ol.',
      },
      en: {
        title: `Lost ${SPECIES_NAMES.en[species]} nearby: ${petName}`,
        body: 'See where they were last seen, and keep an eye out.',
      },
    },
  }
}

export function createTagScanMessage({
  id,
  petName,
}: {
  id: string
  petName: string
}): PushMessage {
  return {
    url: `patiyol://tags/${id}/scans`,
    texts: {
      tr: {
        title: `${petName} bulunmuş olabilir`,
        body: 'Biri künyesini okutup konumunu paylaştı. Haritada gör.',
      },
      en: {
        title: `${petName} may have been found`,
        body: 'Someone scanned the tag and shared their location. See it on the map.',
      },
    },
  }
}
