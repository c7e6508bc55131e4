import type { DatabaseExecutor } from '../../database/database'
import type { ServiceContext } from '../context'

export type UndoWrite = () => Promise<void>

type InverseOperation = (db: DatabaseExecutor) => Promise<void>

/** Commits `operation`, and returns a function that commits the inverse that it returned. */
export async function writeWithUndo(
  { database }: ServiceContext,
  operation: (db: DatabaseExecutor) => Promise<InverseOperation>
): Promise<UndoWrite> {
  const inverseOperation = await database.write(operation)
  return () => database.write(inverseOperation)
}
