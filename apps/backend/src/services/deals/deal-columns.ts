import type { DealCategory, DealChannel, Species } from '@patiyol/shared'
import { InputError } from '../../errors'
import {
  parseAmount,
  parseChoice,
  parseDate,
  parseSingleLine,
  parseText,
  toKeyword,
} from './csv-cells'
import type { DealRow } from './deals'

export type DealContent = Omit<DealRow, 'id' | 'isPaused' | 'copyCount'>
export type DealField = keyof DealContent

interface DealColumn<Value> {
  /** The first is the documented name, which the export writes. */
  names: [string, ...string[]]
  /** Receives non-empty text, and throws an InputError that completes the sentence `"text" …`. */
  parseCell(text: string): Value
}

const CATEGORY_SYNONYMS: Record<DealCategory, string[]> = {
  food: ['mama', 'yem', 'gida', 'yiyecek', 'yemek', 'beslenme'],
  grooming: ['bakim', 'kuafor', 'petkuafor', 'tiras', 'timar'],
  clinic: ['klinik', 'veteriner', 'saglik', 'vet'],
}
const CHANNEL_SYNONYMS: Record<DealChannel, string[]> = {
  online: ['internet', 'internette', 'cevrimici', 'web'],
  inStore: ['store', 'magaza', 'magazada'],
}
const SPECIES_SYNONYMS: Record<Species, string[]> = {
  dog: ['dogs', 'kopek'],
  cat: ['cats', 'kedi'],
  bird: ['birds', 'kus'],
  rabbit: ['rabbits', 'tavsan'],
  other: ['diger'],
}
const UNRESTRICTED_KEYWORDS = ['', 'all', 'hepsi', 'tumu', 'tumturkiye', 'turkiyegeneli']

function isUnrestricted(text: string): boolean {
  return UNRESTRICTED_KEYWORDS.includes(toKeyword(text))
}

function parseCode(text: string): string {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) {
    throw new InputError('is a number that the spreadsheet shortened; format the column as text')
  }
  return parseSingleLine(text, 40)
}

function parseUrl(text: string): string {
  const url = /^https:\/\/\S+$/i.test(text) && URL.canParse(text) ? new URL(text) : null
  if (!url || url.username || url.password) {
    throw new InputError('must be a link that starts with https://')
  }
  return parseText(text.replace(/^https/i, 'https'), 500)
}

function parseSpeciesList(text: string): Species[] {
  if (isUnrestricted(text)) return []
  const names = text.split(/[\s,;/|&+]+/).filter(name => !/^(ve|and|)$/i.test(name))
  return [...new Set(names.map(name => parseChoice(name, SPECIES_SYNONYMS)))]
}

const parseName = (text: string): string => parseSingleLine(text, 80)
const parseDescription = (text: string): string => parseText(text, 500)
const parseTerms = (text: string): string => parseText(text, 2000)

export const DEAL_COLUMNS: { [Field in DealField]: DealColumn<DealContent[Field]> } = {
  partner: { names: ['partner', 'iş ortağı', 'firma', 'marka'], parseCell: parseName },
  category: {
    names: ['category', 'kategori'],
    parseCell: text => parseChoice(text, CATEGORY_SYNONYMS),
  },
  code: { names: ['code', 'kod', 'kupon kodu'], parseCell: parseCode },
  description: {
    names: ['description', 'description_tr', 'açıklama'],
    parseCell: parseDescription,
  },
  expiresAt: { names: ['expires_at', 'bitiş', 'bitiş tarihi', 'son tarih'], parseCell: parseDate },
  startsAt: {
    names: ['starts_at', 'start_date', 'başlangıç', 'başlangıç tarihi'],
    parseCell: parseDate,
  },
  title: { names: ['title', 'title_tr', 'başlık'], parseCell: parseName },
  terms: { names: ['terms', 'terms_tr', 'koşullar', 'şartlar'], parseCell: parseTerms },
  minSpend: {
    names: ['min_spend', 'minimum_spend', 'alt limit', 'minimum tutar'],
    parseCell: text => parseAmount(text) || null,
  },
  channel: { names: ['channel', 'kanal'], parseCell: text => parseChoice(text, CHANNEL_SYNONYMS) },
  url: { names: ['url', 'link', 'bağlantı'], parseCell: parseUrl },
  city: {
    names: ['city', 'şehir', 'il'],
    parseCell: text => (isUnrestricted(text) ? null : parseName(text)),
  },
  species: { names: ['species', 'tür', 'hayvan'], parseCell: parseSpeciesList },
  titleEn: { names: ['title_en'], parseCell: parseName },
  descriptionEn: { names: ['description_en'], parseCell: parseDescription },
  termsEn: { names: ['terms_en'], parseCell: parseTerms },
}

export const DEAL_FIELDS = Object.keys(DEAL_COLUMNS) as DealField[]
export const REQUIRED_DEAL_FIELDS = [
  'partner',
  'category',
  'code',
  'description',
  'expiresAt',
] as const
export const EXPORT_ONLY_COLUMN_NAMES = ['status', 'copy_count', 'answer_count', 'worked_count']

const FIELDS_BY_KEYWORD = new Map(
  DEAL_FIELDS.flatMap(field => DEAL_COLUMNS[field].names.map(name => [toKeyword(name), field]))
)

export function findDealField(columnName: string): DealField | undefined {
  return FIELDS_BY_KEYWORD.get(toKeyword(columnName))
}

export function getColumnName(field: DealField): string {
  return DEAL_COLUMNS[field].names[0]
}
