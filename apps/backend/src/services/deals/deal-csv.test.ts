import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { escapeFormulas, parseAmount, parseDate, unescapeFormulas } from './csv-cells'
import { parseDealCsv } from './deal-csv'

const HEADER = 'partner;category;code;description;expires_at;min_spend;species'
const ROW = 'Şirin Pet;food;007;Yaş mama;2027-12-31;1250.5;dog cat'
const CLEAN_FILE = `${HEADER}\n${ROW}\n`
const parseText = text => parseDealCsv(Buffer.from(text))

describe('parseDealCsv', () => {
  it.each(
    Object.entries({
      semicolons: CLEAN_FILE,
      commas: CLEAN_FILE.replaceAll(';', ','),
      tabs: CLEAN_FILE.replaceAll(';', '\t'),
      'tabs with an empty cell': `note;${HEADER}\n;${ROW}`.replaceAll(';', '\t'),
      'a byte order mark': `\ufeff${CLEAN_FILE}`,
      CRLF: CLEAN_FILE.replaceAll('\n', '\r\n'),
      'a dotted date': CLEAN_FILE.replace('2027-12-31', '31.12.2027'),
      'a decimal comma': CLEAN_FILE.replace('1250.5', '1.250,50'),
      'a header in Turkish upper case': `${HEADER.toLocaleUpperCase('tr')}\n${ROW}`,
      'Turkish column names': `İş Ortağı;Kategori;Kod;Açıklama;Bitiş Tarihi;Alt Limit;Tür\n${ROW}`,
      'reversed columns': [HEADER, ROW].map(line => line.split(';').reverse().join(';')).join('\n'),
      'Turkish values': CLEAN_FILE.replace('food', 'GIDA').replace('dog cat', 'Köpek ve kedi'),
      'empty rows': `\n;;;;\n${HEADER}\n\n;;;;;;\n${ROW}\n \n`,
      'a title row': `Fırsatlar, Ocak "2027";;;\n\n${CLEAN_FILE}`,
      'a dash for no value': `${HEADER};starts_at\n${ROW};-`,
      'a separator hint': `sep=;\n${CLEAN_FILE}`,
      'empty trailing columns': CLEAN_FILE.replaceAll('\n', ';;\n'),
      'quoted and padded cells': CLEAN_FILE.replace(/[^;\n]+/g, ' "$& "'),
      'decomposed accents': CLEAN_FILE.normalize('NFD'),
    })
  )('reads a file with %s', (_name, text) => {
    const { records, errors } = parseText(text)
    expect(errors).toEqual([])
    expect(records.map(record => record.values)).toMatchObject([
      {
        partner: 'Şirin Pet',
        category: 'food',
        code: '007',
        description: 'Yaş mama',
        expiresAt: '2027-12-31',
        minSpend: 1250.5,
        species: ['dog', 'cat'],
      },
    ])
  })

  it.each([
    [
      'Windows-1254',
      Buffer.from(CLEAN_FILE.replace('Ş', '\xde').replace('ş', '\xfe'), 'latin1'),
      'not UTF-8',
    ],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'), 'not UTF-8'],
    ['no content', '', 'no header row'],
    ['no rows', HEADER, 'no deals'],
    ['a missing column', CLEAN_FILE.replace('code', 'coupon'), 'lacks the required columns code'],
    ['a repeated column', `${HEADER};kod\n${ROW}`, 'column code twice'],
    [
      'a quote that closes in the next row',
      `${HEADER}\n"${ROW}\n${ROW.replace('Şirin Pet', '"Pet"')}`,
      'row 2 is not valid CSV',
    ],
    ['an unclosed quote', `${HEADER}\n"${ROW}\n${ROW}`, 'row 2 is not valid CSV'],
  ])('names the cause for a file with %s', (_name, content, expected) => {
    expect(() => parseText(content)).toThrow(expected)
  })

  it('reports every bad cell with its line and column', () => {
    const { errors } = parseText(
      [
        'Title',
        'partner,category,code,description,expires_at,url',
        'A,food,A1,"Two\r\nlines",31.12.2027,',
        '',
        'B,toys,,Text,03/04/2027,http://b.example',
        'C,food,"1,23E+11",Text,31.02.2027,javascript:alert(1)',
        'D,food,D1,Unquoted, comma,31.12.2027,https://d.example',
      ].join('\r\n')
    )
    expect(errors.map(error => `${error.lineNumber} ${error.columnName}`)).toEqual([
      '6 category',
      '6 code',
      '6 expires_at',
      '6 url',
      '7 code',
      '7 expires_at',
      '7 url',
      '8 7',
    ])
    expect(errors[2].cause).toMatch(/^"03\/04\/2027" is ambiguous/)
  })
})

describe('cells', () => {
  it.each([
    ['3.4.2027', '2027-04-03'],
    ['31/12/2027', '2027-12-31'],
    ['12/31/2027', '2027-12-31'],
    ['05/05/2027', '2027-05-05'],
    ['31.12.2027 00:00:00', '2027-12-31'],
  ])('parses the date %s', (text, expected) => expect(parseDate(text)).toBe(expected))

  it.each(['01-02-2027', '31.12.27', '46387', '29.02.2027', '31.12.2027 18:00'])(
    'rejects the date %s',
    text => {
      expect(() => parseDate(text)).toThrow(/date|ambiguous/)
    }
  )

  it.each([
    ['749,90', 749.9],
    ['₺750', 750],
    ['1.250 TL', 1250],
    ['1,250.50', 1250.5],
    ['1 250,5', 1250.5],
    ['1.000.000', 1_000_000],
  ])('parses the amount %s', (text, expected) => expect(parseAmount(text)).toBe(expected))

  it.each(['1.250', '1,250', '-5', '$5', '12,3456', '1e3'])('rejects the amount %s', text => {
    expect(() => parseAmount(text)).toThrow(/amount|ambiguous/)
  })

  it('escapes formulas reversibly, under any delimiter', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...`=+-@'",; \t\na`) }), text => {
        const escapedText = escapeFormulas(text)
        expect(unescapeFormulas(escapedText)).toBe(text)
        for (const cell of escapedText.split(/[,;\t\n]/)) expect(cell).not.toMatch(/^[" ]*[=+\-@]/)
      }),
      { numRuns: 1000 }
    )
  })
})
