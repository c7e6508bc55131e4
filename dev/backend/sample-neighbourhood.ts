import { randomUUID } from 'node:crypto'
import {
  createLostAlertSchema,
  createPointSchema,
  createStraySchema,
  encodeGeohash,
  MIN_CELL_PRECISION,
  type CalendarDate,
  type Coordinates,
} from '@patiyol/shared'
import { offsetPosition } from './offset-position'

/** Moda, Kadıköy. */
export const SAMPLE_CENTER = { lat: 40.9833, lng: 29.0256 }
export const SAMPLE_CELL = encodeGeohash(SAMPLE_CENTER, MIN_CELL_PRECISION)

type SamplePoint = { ageHours: number; input: ReturnType<typeof createPointSchema.parse> }

function createItemBase(northM: number, eastM: number): Coordinates & { id: string } {
  return { id: randomUUID(), ...offsetPosition(SAMPLE_CENTER, northM, eastM) }
}

function createSamplePoint(
  northM: number,
  eastM: number,
  ageHours: number,
  fields: object
): SamplePoint {
  return {
    ageHours,
    input: createPointSchema.parse({ ...createItemBase(northM, eastM), ...fields }),
  }
}

export function createSamplePoints(): SamplePoint[] {
  return [
    createSamplePoint(170, 170, 5, {
      kind: 'hazard',
      hazardType: 'poison',
      radiusM: 50,
      note: 'Parkın doğu kapısındaki bankın altında, içinde mavi taneler olan et var.',
    }),
    createSamplePoint(-210, -120, 26, {
      kind: 'hazard',
      hazardType: 'glass',
      note: 'Merdivenlerin dibinde kırık şişeler.',
    }),
    createSamplePoint(480, -60, 70, {
      kind: 'hazard',
      hazardType: 'pesticide',
      radiusM: 100,
      note: 'Çimler ilaçlandı.',
    }),
    createSamplePoint(240, -150, 1, {
      kind: 'bowl',
      bowlType: 'water',
      bowlStatus: 'fresh',
      title: 'Fırının önü',
    }),
    createSamplePoint(-90, 110, 3, {
      kind: 'bowl',
      bowlType: 'food',
      bowlStatus: 'empty',
      title: 'Tramvay durağı',
    }),
    createSamplePoint(-360, 60, 9, { kind: 'bowl', bowlType: 'food', bowlStatus: 'fresh' }),
    createSamplePoint(-190, 230, 200, {
      kind: 'shelter',
      title: 'Ahşap kedi evi',
      note: 'Üç bölmeli, yalıtımlı.',
    }),
  ]
}

export function createSampleStrays(
  vaccineDate: CalendarDate
): ReturnType<typeof createStraySchema.parse>[] {
  return [
    {
      ...createItemBase(-60, -200),
      name: 'Tekir',
      species: 'cat',
      note: 'Ürkek; akşamüstü gelir.',
    },
    {
      ...createItemBase(380, 210),
      name: 'Karabaş',
      species: 'dog',
      earTag: 'ÖRNEK-0421',
      neutered: 'yes',
      vaccines: [{ name: 'Kuduz', date: vaccineDate }],
    },
  ].map(stray => createStraySchema.parse(stray))
}

export function createSampleAlert(): ReturnType<typeof createLostAlertSchema.parse> {
  return createLostAlertSchema.parse({
    ...createItemBase(40, 340),
    petId: randomUUID(),
    petName: 'Boncuk',
    species: 'cat',
    note: 'Gri-beyaz, kırmızı tasmalı. Adını duyunca gelir.',
  })
}

function createClinicFeature(
  northM: number,
  eastM: number,
  name: string,
  openingHours?: string
): object {
  const { lat, lng } = offsetPosition(SAMPLE_CENTER, northM, eastM)
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: {
      name,
      // Reserved for fiction; Türkiye has no such range.
      phone: '+1 202 555 0142',
      opening_hours: openingHours,
      'addr:full': 'Örnek Sokak No: 1',
      'addr:district': 'Kadıköy',
    },
  }
}

export const SAMPLE_CLINICS = {
  type: 'FeatureCollection',
  features: [
    createClinicFeature(900, 800, 'Örnek Hayvan Hastanesi (kurgusal)', '24/7'),
    createClinicFeature(-400, 3200, 'Örnek Gece Kliniği (kurgusal)', '20:00-08:00'),
    createClinicFeature(330, 40, 'Örnek Veteriner Kliniği (kurgusal)', 'Mo-Sa 09:00-20:00'),
    createClinicFeature(-300, 380, 'Örnek Muayenehane (kurgusal)'),
  ],
}
