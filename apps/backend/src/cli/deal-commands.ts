import { Command, Option } from 'commander'
import { exportDeals, listDealReports, setDealsPaused } from '../services/deals/deal-administration'
import { importDeals } from '../services/deals/deal-import'
import { runWithAdminContext } from './admin-context'
import { printLine, printTable, readInputFile, writeOutputFile } from './terminal'

async function runImport(filePath: string, { dryRun = false }): Promise<void> {
  const bytes = await readInputFile(filePath)
  const { createdCount, updatedCount, unchangedCount, ignoredColumnNames } =
    await runWithAdminContext(({ database }) => importDeals(database, bytes, { isDryRun: dryRun }))
  if (ignoredColumnNames.length > 0) {
    printLine(`Ignored unknown columns: ${ignoredColumnNames.join(', ')}`)
  }
  const counts = `${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged`
  printLine(dryRun ? `Dry run, nothing saved: ${counts}` : `Imported deals: ${counts}`)
}

async function runList(): Promise<void> {
  printTable(
    ['partner', 'code', 'category', 'expires_at', 'status', 'copies', 'answers', 'worked'],
    (await runWithAdminContext(listDealReports)).map(deal => [
      deal.partner,
      deal.code,
      deal.category,
      deal.expiresAt,
      deal.status,
      deal.copyCount,
      deal.answerCount,
      deal.workedCount,
    ])
  )
}

async function runExport(
  filePath: string | undefined,
  options: { delimiter: string }
): Promise<void> {
  const csv = await runWithAdminContext(context => exportDeals(context, options.delimiter))
  if (filePath) await writeOutputFile(filePath, csv)
  else process.stdout.write(csv)
}

function createPauseCommand(name: 'pause' | 'resume', description: string): Command {
  return new Command(name)
    .description(description)
    .argument('<partner>')
    .argument('[code]', 'omit for every deal of the partner')
    .action(async (partner: string, code?: string) => {
      const dealCount = await runWithAdminContext(context =>
        setDealsPaused(context, { partner, code }, name === 'pause')
      )
      printLine(`Deals ${name}d: ${dealCount}`)
    })
}

export function createDealCommand(): Command {
  const command = new Command('deals').description('manage partner deals')
  command
    .command('import <file>')
    .description('create or update deals from a CSV file, by partner and code')
    .option('--dry-run', 'check the file and save nothing')
    .action(runImport)
  command.command('list').description('list deals with their counts').action(runList)
  command
    .command('export [file]')
    .description('write every deal as CSV, to the file or to standard output')
    .addOption(new Option('--delimiter <character>').choices([';', ',']).default(';'))
    .action(runExport)
  return command
    .addCommand(createPauseCommand('pause', 'withdraw deals from the app'))
    .addCommand(createPauseCommand('resume', 'publish paused deals again'))
}
