import { formatPhoneNumber, type CalendarDate } from '@patiyol/shared'
import type { i18n as I18n, TFunction } from 'i18next'
import type { Pet } from '../../database/schema/pets'
import { createFormatter, type Formatter } from '../../i18n/formatter'
import type { Reminder } from '../reminders/load-reminders'
import { describeRule } from '../reminders/reminder-text'
import type { VaccineRecord } from '../vaccines/vaccine-record'
import { HEALTH_RECORD_STYLE } from './health-record-style'
import { html, type Markup } from './markup'

interface HealthRecord extends VaccineRecord {
  pet: Pet
  photoBase64: string | null
  medicines: Reminder[]
  today: CalendarDate
}

type Row = (string | Markup | null)[]

interface TableSection {
  title: string
  emptyText: string
  columns: [label: string, widthPercent: number][]
  /** Each group starts a table. */
  rowGroups: Row[][]
}

const MAX_TABLE_ROW_COUNT = 15
const MISSING_VALUE = '–'

function splitRows(rows: Row[]): Row[][] {
  const tableCount = Math.ceil(rows.length / MAX_TABLE_ROW_COUNT)
  const rowCount = Math.ceil(rows.length / tableCount)
  return Array.from({ length: tableCount }, (_, index) =>
    rows.slice(index * rowCount, (index + 1) * rowCount)
  )
}

/** WebKit does not repeat `thead` on a new page, so rows go into short tables that never break. */
function renderSection({ title, emptyText, columns, rowGroups }: TableSection): Markup[] {
  const heading = html`<h2>${title}</h2>`
  const headerCells = columns.map(
    ([label, width]) => html`<th style="width: ${`${width}%`}">${label}</th>`
  )
  const tables = rowGroups.flatMap(splitRows).map(
    rows =>
      html`<table>
        <thead>
          <tr>
            ${headerCells}
          </tr>
        </thead>
        ${rows.map(
          row =>
            html`<tr>
              ${row.map(cell => html`<td>${cell || MISSING_VALUE}</td>`)}
            </tr>`
        )}
      </table>`
  )
  const blocks = tables.length > 0 ? tables : [html`<p class="note">${emptyText}</p>`]
  return blocks.map((block, index) => html`<section>${index === 0 && heading}${block}</section>`)
}

function renderPetDetails(
  pet: Pet,
  t: TFunction,
  { formatDate, formatNumber }: Formatter
): Markup[] {
  const birthDate =
    pet.birthDate &&
    (pet.isBirthDateEstimated
      ? t('pets.age.estimated', { age: formatDate(pet.birthDate, 'month') })
      : formatDate(pet.birthDate, 'long'))
  const details: [string, string | null][] = [
    [t('pets.fields.species'), t(`pets.species.${pet.species}`)],
    [t('pets.fields.breed'), pet.breed],
    [t('pets.fields.sex'), pet.sex === 'unknown' ? null : t(`pets.sexes.${pet.sex}`)],
    [t('pets.fields.birthDate'), birthDate],
    [t('pets.fields.weight'), pet.weightKg ? `${formatNumber(pet.weightKg)} kg` : null],
    [t('exportFiles.document.ownerPhone'), pet.contactPhone && formatPhoneNumber(pet.contactPhone)],
  ]
  return details.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value ?? MISSING_VALUE}</dd>
      </div>`
  )
}

function createSections(
  { medicines, plannedDoses, givenDoses }: HealthRecord,
  t: TFunction,
  formatter: Formatter
): TableSection[] {
  const labels = t('exportFiles.document.columns', { returnObjects: true })
  const emptyText = t('exportFiles.document.none')
  return [
    {
      title: t('exportFiles.document.medicines'),
      emptyText,
      columns: [
        [labels.medicine, 26],
        [labels.amount, 14],
        [labels.schedule, 32],
        [labels.instructions, 28],
      ],
      rowGroups: [
        medicines.map(({ title, amount, rule, instructions }) => [
          title,
          amount,
          describeRule(rule, t, formatter),
          instructions,
        ]),
      ],
    },
    {
      title: t('exportFiles.document.plannedDoses'),
      emptyText,
      columns: [
        [labels.vaccine, 37],
        [labels.dueDate, 35],
        [labels.dose, 28],
      ],
      rowGroups: [
        plannedDoses.map(({ fullName, dueDate, status, seriesLabel }) => [
          fullName,
          html`${formatter.formatDate(dueDate)}
          ${status === 'overdue' && html`<b class="overdue">· ${t('exportFiles.document.overdue')}</b>`}`,
          seriesLabel,
        ]),
      ],
    },
    {
      title: t('exportFiles.document.givenDoses'),
      emptyText,
      columns: [
        [labels.vaccine, 37],
        [labels.givenDate, 19],
        [labels.vet, 27],
        [labels.batch, 17],
      ],
      rowGroups: [...new Set(givenDoses.map(dose => dose.itemId))].map(itemId =>
        givenDoses
          .filter(dose => dose.itemId === itemId)
          .map(({ fullName, invalidText, givenDate, vet, batch }) => [
            html`${fullName}${invalidText && html`<small>${invalidText}</small>`}`,
            formatter.formatDate(givenDate),
            vet,
            batch,
          ])
      ),
    },
  ]
}

export function renderHealthRecord(record: HealthRecord, i18n: I18n): string {
  const { pet, photoBase64, today } = record
  const { t } = i18n
  const formatter = createFormatter(i18n)
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${t('exportFiles.pdf.shareTitle', { name: pet.name })}</title>
        ${HEALTH_RECORD_STYLE}
      </head>
      <body>
        <header>
          ${photoBase64 && html`<img alt="" src="data:image/jpeg;base64,${photoBase64}" />`}
          <div>
            <p class="brand">
              ${t('exportFiles.document.heading', { date: formatter.formatDate(today, 'long') })}
            </p>
            <h1>${pet.name}</h1>
            <p class="microchip">
              ${t('pets.fields.microchip')}: <b>${pet.microchip ?? MISSING_VALUE}</b>
            </p>
          </div>
        </header>
        <dl>${renderPetDetails(pet, t, formatter)}</dl>
        ${createSections(record, t, formatter).map(renderSection)}
        <footer class="note">${t('exportFiles.document.footer')}</footer>
      </body>
    </html>`.source
}
