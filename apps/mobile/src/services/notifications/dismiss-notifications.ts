import { selectItemDoses } from '../../database/repositories/vaccine-doses'
import { readClock } from '../../store/clock-store'
import type { ServiceContext } from '../context'
import { loadReminders, type Reminder } from '../reminders/load-reminders'

/** A missed occurrence is not obsolete until a dose follows it, so that the owner learns of it. */
function isOccurrenceObsolete(reminder: Reminder | undefined, scheduledAt: string): boolean {
  if (!reminder || reminder.isSuspended) return true
  return reminder.entries.some(
    entry =>
      entry.scheduledAt === scheduledAt ||
      (entry.status === 'given' && entry.actualAt >= scheduledAt)
  )
}

/** A notification that stays in the tray after its dose is recorded invites a second dose. */
export async function dismissObsoleteNotifications({
  database,
  platform: { notifications, clock },
}: ServiceContext): Promise<void> {
  let reminders: Reminder[] | undefined
  for (const { id, data } of await notifications.listPresented()) {
    const { reminderId, scheduledAt, itemId, doseNumber } = data
    let isObsolete = false
    if (reminderId && scheduledAt) {
      reminders ??= await database.read(db => loadReminders(db, {}, readClock(clock).today))
      const reminder = reminders.find(candidate => candidate.id === reminderId)
      isObsolete = isOccurrenceObsolete(reminder, scheduledAt)
    } else if (itemId && doseNumber) {
      const givenDoses = await database.read(db => selectItemDoses(db, itemId))
      isObsolete = givenDoses.length >= Number(doseNumber)
    }
    if (isObsolete) await notifications.dismissNotification(id)
  }
}
