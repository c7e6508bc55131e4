import { expect, it } from 'vitest'
import { deleteAccount } from '../src/services/accounts'
import {
  banAccount,
  closeReports,
  listHiddenItems,
  listReportedItems,
  setItemHidden,
  unbanAccount,
} from '../src/services/operator-moderation'
import {
  buildAlert,
  buildHazard,
  buildStray,
  buildTag,
  MODA,
  MODA_CELL,
  setUpBackend,
  waitUntil,
} from './support'

const { backend, guest, createUser, createUserWithDevice, getSentPushes } = await setUpBackend()

async function createItems(author) {
  const photoKey = await author.uploadPhoto()
  return {
    hazard: await author.getBody(
      'POST /points',
      buildHazard({ photoKey, note: 'Buy \x1b[2J now' })
    ),
    stray: await author.getBody('POST /strays', buildStray()),
    alert: await author.getBody('POST /lost', buildAlert()),
  }
}

async function countListedItems(user) {
  const routes = [
    `points?geohash=${MODA_CELL}`,
    `strays?geohash=${MODA_CELL}`,
    `lost?lat=${MODA.lat}&lng=${MODA.lng}`,
  ]
  return (await Promise.all(routes.map(route => user.listIds(`GET /${route}`)))).flat().length
}

it("removes a blocked author's items and pushes for the blocking account only", async () => {
  const author = await createUser()
  const { stray } = await createItems(author)
  await getSentPushes()
  const user = await createUserWithDevice('blocking', MODA)
  const neighbour = await createUserWithDevice('neighbour', MODA)
  const block = await user.getBody('POST /blocks', { itemKind: 'stray', itemId: stray.id })
  await neighbour.getBody(`DELETE /blocks/${block.id}`)
  await author.getBody('POST /lost', buildAlert())

  expect([await countListedItems(user), await countListedItems(neighbour)]).toEqual([0, 4])
  expect(await getSentPushes()).toMatchObject([{ token: 'neighbour' }])
  expect(await user.listIds('GET /blocks')).toEqual([block.id])
  await user.getBody(`DELETE /blocks/${block.id}`)
  expect(await countListedItems(user)).toBe(4)
})

it('lists a report, then hides and restores the item, through the CLI', async () => {
  const [author, user] = [await createUser(), await createUser()]
  const { hazard } = await createItems(author)
  await user.getBody('POST /reports', {
    itemKind: 'hazard',
    itemId: hazard.id,
    reason: 'spam',
    note: 'An advert',
  })
  const { stdout } = await backend.runAdmin('reports', 'list')
  for (const text of [hazard.id, author.email, hazard.photoKey, 'spam An advert'])
    expect(stdout).toContain(text)
  expect(stdout).not.toContain('\x1b')

  const { events } = await guest.recordEvents()
  expect(await backend.runAdmin('items', 'hide', hazard.id)).toMatchObject({
    exitCode: 0,
    stderr: '',
  })
  await waitUntil(() => expect(events).toMatchObject([{ id: hazard.id }]))
  expect(await countListedItems(user)).toBe(2)
  expect(await user.getOutcome(`PATCH /points/${hazard.id}`, { action: 'confirm' })).toBe(
    '404 not_found'
  )
  expect(await guest.getOutcome(`GET /media/${hazard.photoKey}`)).toBe('404 not_found')
  expect(await listHiddenItems(backend.context)).toMatchObject([{ id: hazard.id }])

  await backend.runAdmin('items', 'restore', hazard.id)
  expect(await countListedItems(user)).toBe(3)
  expect(await listReportedItems(backend.context)).toEqual([])
})

it('dismisses reports, and refuses to hide an ambiguous id', async () => {
  const user = await createUser()
  const { id } = await user.getBody('POST /points', buildHazard())
  await user.getBody('POST /strays', buildStray({ id }))
  await user.getBody('POST /reports', { itemKind: 'stray', itemId: id, reason: 'other' })
  expect(await listReportedItems(backend.context)).toMatchObject([{ kind: 'stray' }])
  await closeReports(backend.context.database, id)
  expect(await listReportedItems(backend.context)).toEqual([])
  await expect(setItemHidden(backend.context, { id }, true)).rejects.toThrow('pass --kind')
  expect(await setItemHidden(backend.context, { id, kind: 'stray' }, true)).toBe('stray')
})

it('bans an account, even across its deletion, and leaves its tags working', async () => {
  const [author, user] = [await createUser(), await createUser()]
  await createItems(author)
  const { tagId } = await author.getBody('POST /tags', buildTag())
  const { socket } = await author.recordEvents()

  expect((await backend.runAdmin('accounts', 'ban', author.email)).stdout).toContain(
    'Items hidden: 3'
  )
  expect(await countListedItems(user)).toBe(0)
  expect(await author.getOutcome('POST /points', buildHazard())).toBe('401 unauthenticated')
  expect(await guest.getOutcome(`GET /tags/${tagId}`)).toBe('200')
  await waitUntil(() => expect(socket.connected).toBe(false))

  await deleteAccount(backend.context, author.email)
  await expect(createUser(author.email)).rejects.toMatchObject({
    status: 403,
    code: 'account_banned',
  })
  await unbanAccount(backend.context, author.email)
  expect(await (await createUser(author.email)).getOutcome('GET /account')).toBe('200')
})

it('returns a hazard to the map when the account that resolved it is banned', async () => {
  const [author, voter] = [await createUser(), await createUser()]
  const { id } = await author.getBody('POST /points', buildHazard({ hazardType: 'glass' }))
  await voter.getBody(`PATCH /points/${id}`, { action: 'resolve' })
  expect(await countListedItems(author)).toBe(0)

  await banAccount(backend.context, voter.email)
  expect(await author.getBody(`GET /points?geohash=${MODA_CELL}`)).toMatchObject({
    items: [{ id, active: true, isReportedGone: false }],
  })
})
