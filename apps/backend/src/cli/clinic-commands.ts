import { Command } from 'commander'
import { z } from 'zod'
import { parseClinicGeoJson } from '../services/clinics/clinic-geojson'
import { replaceClinics } from '../services/clinics/clinics'
import { getOpeningState } from '../services/clinics/opening-hours'
import { runWithAdminContext } from './admin-context'
import { createArgumentParser, printLine, readInputFile } from './terminal'

interface ImportOptions {
  date?: string
  attribution: string
  country: string
}

async function runImport(filePath: string, options: ImportOptions): Promise<void> {
  const now = new Date()
  const { rows, date: exportDate } = parseClinicGeoJson(
    await readInputFile(filePath),
    options.country
  )
  const date = options.date ?? exportDate ?? now.toISOString().slice(0, 10)
  await runWithAdminContext(context =>
    replaceClinics(context, rows, { date, attribution: options.attribution })
  )

  const phoneCount = rows.filter(row => row.phone).length
  const hoursCount = rows.filter(
    row => getOpeningState(row, now.getTime()).status !== 'unknown'
  ).length
  printLine(
    `Imported ${rows.length} clinics dated ${date}: ${phoneCount} with a phone, ${hoursCount} with readable hours`
  )
}

export function createClinicCommand(): Command {
  const command = new Command('clinics').description('manage the clinic dataset')
  command
    .command('import <file>')
    .description('replace all clinics with those of a GeoJSON file')
    .option(
      '--date <YYYY-MM-DD>',
      "date of the data (default: the file's timestamp, or today)",
      createArgumentParser(z.iso.date())
    )
    .option('--attribution <text>', 'credit shown in the app', '© OpenStreetMap contributors, ODbL')
    .option(
      '--country <code>',
      'country of public holidays, for clinics without addr:country',
      createArgumentParser(z.string().length(2)),
      'TR'
    )
    .action(runImport)
  return command
}
