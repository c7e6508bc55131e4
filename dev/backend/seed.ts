import { addDays, DAY_MS, getDealDate, HOUR_MS, MINUTE_MS } from '@patiyol/shared'
import { deleteAccount } from '@patiyol/backend/src/services/accounts'
import { parseClinicGeoJson } from '@patiyol/backend/src/services/clinics/clinic-geojson'
import { listClinics, replaceClinics } from '@patiyol/backend/src/services/clinics/clinics'
import type { ServiceContext, Viewer } from '@patiyol/backend/src/services/context'
import { importDeals } from '@patiyol/backend/src/services/deals/deal-import'
import { listDeals, recordDealFeedback } from '@patiyol/backend/src/services/deals/deals'
import { createAlert } from '@patiyol/backend/src/services/lost-alerts'
import { createPoint, patchPoint } from '@patiyol/backend/src/services/points'
import { createSession } from '@patiyol/backend/src/services/sessions'
import { listStrays } from '@patiyol/backend/src/services/stray-queries'
import { addCaregiver, createStray } from '@patiyol/backend/src/services/strays'
import { createSampleDealCsv } from './sample-deals'
import {
  createSampleAlert,
  createSamplePoints,
  createSampleStrays,
  SAMPLE_CELL,
  SAMPLE_CENTER,
  SAMPLE_CLINICS,
} from './sample-neighbourhood'

const VOTER_COUNT = 6

function backdateContext(context: ServiceContext, ageMs: number): ServiceContext {
  return { ...context, clock: { getTimestampMs: () => context.clock.getTimestampMs() - ageMs } }
}

/** Recreating the account removes what the previous run seeded. */
async function resetSampleAccount(context: ServiceContext, name: string): Promise<Viewer> {
  const email = `sample-${name}@patiyol.example`
  await deleteAccount(context, email)
  return { userId: (await createSession(context, email)).userId, sessionId: '' }
}

async function seedMap(context: ServiceContext, author: Viewer, voters: Viewer[]): Promise<void> {
  for (const { ageHours, input } of createSamplePoints()) {
    await createPoint(backdateContext(context, ageHours * HOUR_MS), author, input)
    if (input.kind !== 'hazard' || input.hazardType !== 'poison') continue
    for (const voter of voters.slice(0, 3)) {
      await patchPoint(backdateContext(context, 40 * MINUTE_MS), voter, input.id, {
        action: 'confirm',
      })
    }
  }
  // A sample stray outlives its author once a developer's own account cares for it.
  const { items: storedStrays } = await listStrays(context.database, author, [SAMPLE_CELL])
  const vaccineDate = addDays(getDealDate(context.clock.getTimestampMs()), -120)
  for (const input of createSampleStrays(vaccineDate)) {
    if (storedStrays.some(stray => stray.name === input.name)) continue
    await createStray(backdateContext(context, 2 * DAY_MS), author, input)
    for (const voter of voters.slice(0, 1)) await addCaregiver(context, voter, input.id)
  }
  await createAlert(backdateContext(context, 3 * HOUR_MS), author, createSampleAlert())
}

async function seedDeals(context: ServiceContext, voters: Viewer[]): Promise<void> {
  const today = getDealDate(context.clock.getTimestampMs())
  await importDeals(context.database, Buffer.from(createSampleDealCsv(today)))
  const ratedDeal = (await listDeals(context)).find(deal => deal.code === 'YAVRU20')
  if (!ratedDeal) return
  for (const [index, voter] of voters.entries()) {
    const feedback = { dealId: ratedDeal.id, worked: index > 0 }
    await recordDealFeedback(backdateContext(context, index * 2 * HOUR_MS), voter, feedback)
  }
}

async function seedClinics(context: ServiceContext): Promise<void> {
  if ((await listClinics(context, SAMPLE_CENTER)).dataset) return
  const { rows } = parseClinicGeoJson(Buffer.from(JSON.stringify(SAMPLE_CLINICS)), 'TR')
  await replaceClinics(context, rows, {
    date: getDealDate(context.clock.getTimestampMs()),
    attribution: 'Kurgusal örnek veri / Fictional sample data',
  })
}

/** Renews the samples so that none has expired, and leaves other accounts' items alone. */
export async function seedDatabase(serverContext: ServiceContext): Promise<void> {
  // Renewed samples must not push to a developer's device on every start.
  const jobQueue = { ...serverContext.jobQueue, enqueueJobs: async () => undefined }
  const context = { ...serverContext, jobQueue }
  const voters: Viewer[] = []
  for (let index = 1; index <= VOTER_COUNT; index++) {
    voters.push(await resetSampleAccount(context, `voter-${index}`))
  }
  await seedMap(context, await resetSampleAccount(context, 'author'), voters)
  await seedDeals(context, voters)
  await seedClinics(context)
}
