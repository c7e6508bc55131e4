import { revokePet } from '../../api/tags'
import {
  selectUnrevokedPetIds,
  upsertPetRevocation,
} from '../../database/repositories/pet-revocations'
import { createSerialQueue } from '../../database/serial-queue'
import type { Unsubscribe } from '../../platform/system'
import { getApiClient } from '../account/session'
import { memoizeByContext, type ServiceContext } from '../context'
import { recordUnexpectedError } from '../server/request-errors'

const getRevocationQueue = memoizeByContext(createSerialQueue)

async function sendRevocations(context: ServiceContext): Promise<void> {
  const { database, platform, settingsStore } = context
  const { userId } = settingsStore.getState()
  if (userId === null || !platform.connectivity.isOnline()) return
  for (const petId of await database.read(db => selectUnrevokedPetIds(db, userId))) {
    await revokePet(getApiClient(context), petId)
    // After a change of account, the request may have carried the other account's token.
    if (settingsStore.getState().userId !== userId) return
    await database.write(db => upsertPetRevocation(db, petId, userId), { isSilent: true })
  }
}

/** Never rejects: a failed revocation stays pending. */
export function syncRevocations(context: ServiceContext): Promise<void> {
  return getRevocationQueue(context)(() => sendRevocations(context)).catch((error: unknown) =>
    recordUnexpectedError(context, error)
  )
}

export function startRevocationSync(context: ServiceContext): Unsubscribe {
  function runSync(): void {
    void syncRevocations(context)
  }

  runSync()
  const subscriptions = [
    context.platform.connectivity.subscribe(runSync),
    // Fires each minute in the foreground: the end of a server outage raises no event.
    context.clockStore.subscribe(runSync),
    context.settingsStore.subscribe((current, previous) => {
      if (current.userId !== previous.userId) runSync()
    }),
  ]
  return () => subscriptions.forEach(unsubscribe => unsubscribe())
}
