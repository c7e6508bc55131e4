import { emailSchema, SHARED_ITEM_KINDS, uuidSchema, type SharedItemKind } from '@patiyol/shared'
import { Command, Option } from 'commander'
import { InputError } from '../errors'
import type { MapItemSummary } from '../services/map-items'
import {
  banAccount,
  closeReports,
  listHiddenItems,
  listReportedItems,
  setItemHidden,
  unbanAccount,
} from '../services/operator-moderation'
import { runWithAdminContext } from './admin-context'
import { createArgumentParser, printLine } from './terminal'

const parseId = createArgumentParser(uuidSchema)
const parseEmail = createArgumentParser(emailSchema)

function printItem({ kind, id, texts, photoKeys }: MapItemSummary): void {
  printLine(`${kind} ${id}`)
  printLine(`  text: ${texts.filter(Boolean).join(' | ')}`)
  for (const key of photoKeys.filter(Boolean)) printLine(`  photo: /media/${key}`)
}

export function createReportCommand(): Command {
  const command = new Command('reports').description("review users' reports")
  command
    .command('list')
    .description('list items with open reports, most reported first')
    .action(async () => {
      const items = await runWithAdminContext(listReportedItems)
      for (const item of items) {
        printItem(item)
        printLine(`  author: ${item.authorEmail ?? 'deleted account'}`)
        for (const { createdAt, reason, note } of item.reports) {
          printLine(`  report: ${[createdAt.toISOString(), reason, note].join(' ').trim()}`)
        }
      }
      printLine(`Reported items: ${items.length}`)
    })
  command
    .command('dismiss')
    .description("close an item's reports and leave it visible")
    .argument('<id>', 'item id', parseId)
    .action(async (id: string) => {
      const reportCount = await runWithAdminContext(({ database }) => closeReports(database, id))
      if (reportCount === 0) throw new InputError(`item ${id} has no reports`)
      printLine(`Reports closed: ${reportCount}`)
    })
  return command
}

function createVisibilityCommand(name: 'hide' | 'restore', description: string): Command {
  const isHidden = name === 'hide'
  return new Command(name)
    .description(description)
    .argument('<id>', 'item id', parseId)
    .addOption(
      new Option('--kind <kind>', 'needed if items share the id').choices(SHARED_ITEM_KINDS)
    )
    .action(async (id: string, options: { kind?: SharedItemKind }) => {
      const kind = await runWithAdminContext(context =>
        setItemHidden(context, { id, ...options }, isHidden)
      )
      printLine(`${kind} ${id} is ${isHidden ? 'hidden' : 'visible'}`)
    })
}

export function createItemCommand(): Command {
  const command = new Command('items').description('hide and restore map items')
  command
    .command('list-hidden')
    .description('list hidden items')
    .action(async () => {
      const items = await runWithAdminContext(listHiddenItems)
      items.forEach(printItem)
      printLine(`Hidden items: ${items.length}`)
    })
  return command
    .addCommand(
      createVisibilityCommand('hide', 'hide an item and its photos, and close its reports')
    )
    .addCommand(createVisibilityCommand('restore', 'show a hidden item again'))
}

export function createAccountCommand(): Command {
  const command = new Command('accounts').description('ban and unban accounts')
  command
    .command('ban')
    .description("end the account's sessions, refuse its sign-in and hide its items")
    .argument('<email>', 'email address', parseEmail)
    .action(async (email: string) => {
      const itemCount = await runWithAdminContext(context => banAccount(context, email))
      printLine(`Banned ${email}. Items hidden: ${itemCount}`)
    })
  command
    .command('unban')
    .description('allow sign-in again; hidden items stay hidden')
    .argument('<email>', 'email address', parseEmail)
    .action(async (email: string) => {
      await runWithAdminContext(context => unbanAccount(context, email))
      printLine(`Unbanned ${email}`)
    })
  return command
}
