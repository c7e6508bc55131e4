import { Command } from 'commander'
import { isDatabaseUnavailable } from '../database/connection'
import { getErrorCode, getRootCause, InputError } from '../errors'
import { createClinicCommand } from './clinic-commands'
import { createDealCommand } from './deal-commands'
import { createAccountCommand, createItemCommand, createReportCommand } from './moderation-commands'

function describeError(error: unknown): string {
  if (error instanceof InputError) return error.message
  return isDatabaseUnavailable(error)
    ? `the database at DATABASE_URL is unavailable (${getErrorCode(error) || 'timeout'})`
    : String(getRootCause(error))
}

try {
  await new Command('admin')
    .description('Operator commands for the database at DATABASE_URL')
    .addCommand(createDealCommand())
    .addCommand(createClinicCommand())
    .addCommand(createReportCommand())
    .addCommand(createItemCommand())
    .addCommand(createAccountCommand())
    .parseAsync()
} catch (error) {
  process.stderr.write(`${describeError(error)}\n`)
  process.exitCode = 1
}
