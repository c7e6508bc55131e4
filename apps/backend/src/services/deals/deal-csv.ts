import { CsvError, parse, type Options } from 'csv-parse/sync'
import { InputError } from '../../errors'
import { decodeTextFile } from '../text-file'
import { unescapeFormulas } from './csv-cells'
import {
  DEAL_COLUMNS,
  EXPORT_ONLY_COLUMN_NAMES,
  findDealField,
  getColumnName,
  REQUIRED_DEAL_FIELDS,
  type DealContent,
  type DealField,
} from './deal-columns'

interface CsvRecord {
  lineNumber: number
  cells: string[]
}

export interface DealRecord {
  lineNumber: number
  /** Has a property for each column of the file. */
  values: Partial<DealContent> & Pick<DealContent, (typeof REQUIRED_DEAL_FIELDS)[number]>
}

export interface RowError {
  lineNumber: number
  columnName: string
  cause: string
}

interface DealFile {
  records: DealRecord[]
  errors: RowError[]
  ignoredColumnNames: string[]
}

const DELIMITERS = [',', ';', '\t', '|']
const MAX_HEADER_SEARCH_RECORD_COUNT = 20
const MAX_QUOTED_VALUE_LENGTH = 40

function readRecords(text: string, options: Options): CsvRecord[] {
  const records: CsvRecord[] = []
  parse(text, {
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
    on_record(cells, { lines }) {
      // `lines` is the line on which the record ends.
      const lineNumber = lines - cells.join('').split('\n').length + 1
      records.push({ lineNumber, cells: cells.map(cell => unescapeFormulas(cell.trim())) })
      return cells
    },
  })
  return records.filter(({ cells }) => cells.some(Boolean))
}

function listMissingFields({ cells }: CsvRecord): DealField[] {
  const fields = cells.map(findDealField)
  return REQUIRED_DEAL_FIELDS.filter(field => !fields.includes(field))
}

/** The header is the row, under any delimiter, that names the most required columns. */
function findHeader(text: string): CsvRecord & { delimiter: string } {
  const [header] = DELIMITERS.flatMap(delimiter =>
    readRecords(text, {
      delimiter,
      to: MAX_HEADER_SEARCH_RECORD_COUNT,
      skip_records_with_error: true,
    }).map(record => ({ ...record, delimiter }))
  ).sort((first, second) => listMissingFields(first).length - listMissingFields(second).length)
  if (!header) throw new InputError('the file has no header row')

  const missingNames = listMissingFields(header).map(getColumnName).join(', ')
  if (missingNames) {
    throw new InputError(
      `line ${header.lineNumber}: the header lacks the required columns ${missingNames}`
    )
  }
  const repeatedField = header.cells
    .map(findDealField)
    .find((field, index, fields) => field && fields.indexOf(field) < index)
  if (repeatedField) {
    throw new InputError(
      `line ${header.lineNumber}: the header has the column ${getColumnName(repeatedField)} twice`
    )
  }
  return header
}

function parseCell(field: DealField, text: string): unknown {
  // People type a dash for "none".
  if (!/^\p{Pd}?$/u.test(text)) return DEAL_COLUMNS[field].parseCell(text)
  if (REQUIRED_DEAL_FIELDS.some(requiredField => requiredField === field)) {
    throw new InputError('is empty, but the column is required')
  }
  return field === 'species' ? [] : null
}

function parseRecord(
  { lineNumber, cells }: CsvRecord,
  fields: (DealField | undefined)[]
): DealRecord | RowError[] {
  const values: Record<string, unknown> = {}
  const errors: RowError[] = []
  if (cells.slice(fields.length).some(Boolean)) {
    const cause = 'the row has more cells than the header; quote text that contains the delimiter'
    return [{ lineNumber, columnName: String(fields.length + 1), cause }]
  }
  for (const [index, field] of fields.entries()) {
    if (!field) continue
    const text = cells[index] ?? ''
    try {
      values[field] = parseCell(field, text)
    } catch (error) {
      if (!(error instanceof InputError)) throw error
      const subject = text ? JSON.stringify(text.slice(0, MAX_QUOTED_VALUE_LENGTH)) : 'the cell'
      errors.push({
        lineNumber,
        columnName: getColumnName(field),
        cause: `${subject} ${error.message}`,
      })
    }
  }
  return errors.length > 0 ? errors : { lineNumber, values: values as DealRecord['values'] }
}

function readDataRecords(text: string, header: CsvRecord & { delimiter: string }): CsvRecord[] {
  const { delimiter } = header
  try {
    const records = readRecords(text, { delimiter }).filter(
      // Sheets that were pasted together repeat the header.
      ({ lineNumber, cells }) =>
        lineNumber > header.lineNumber && cells.join() !== header.cells.join()
    )
    // With relaxed quoting an unclosed quote would merge rows, so multi-line cells need strict CSV.
    if (records.some(({ cells }) => cells.join().includes('\n'))) {
      readRecords(text, { delimiter, relax_quotes: false, rtrim: true })
    }
    return records
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw new InputError(`row ${Number(error.records) + 1} is not valid CSV: ${error.message}`)
  }
}

/** Throws an InputError when the file as a whole is unreadable, and returns the errors of rows. */
export function parseDealCsv(bytes: Uint8Array): DealFile {
  const text = decodeTextFile(bytes).replace(/\r\n?/g, '\n')
  const header = findHeader(text)
  const columnNames = header.cells.slice(0, header.cells.findLastIndex(Boolean) + 1)
  const fields = columnNames.map(findDealField)
  const results = readDataRecords(text, header).map(record => parseRecord(record, fields))
  if (results.length === 0) throw new InputError('the file has a header but no deals')
  return {
    records: results.flatMap(result => (Array.isArray(result) ? [] : result)),
    errors: results.flatMap(result => (Array.isArray(result) ? result : [])),
    ignoredColumnNames: columnNames.filter(
      name => name && !findDealField(name) && !EXPORT_ONLY_COLUMN_NAMES.includes(name)
    ),
  }
}
