import { afterEach, expect, test } from 'vitest'
import { createFakePlatform, disposeFakePlatforms } from '../../../../dev/fakes/node/fake-platform'
import { openDatabase } from './database'
import { applyMigrations } from './migrate'
import { selectPets, upsertPet } from './repositories/pets'

const FIRST_MIGRATION = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`
const STATE_QUERY = 'SELECT user_version, (SELECT count(*) FROM children) FROM pragma_user_version'

afterEach(disposeFakePlatforms)

async function openMigratedConnection() {
  const connection = await createFakePlatform().openSqlite()
  await applyMigrations(connection, [FIRST_MIGRATION])
  return connection
}

test.each([
  ['invalid SQL', ['DELETE FROM children', 'DROP TABLE missing'], /no such table/],
  ['a foreign key violation', ['DELETE FROM parents'], /1 foreign key violations/],
])(
  'a migration with %s rolls back and keeps the data',
  async (_name, migrations, expectedError) => {
    const connection = await openMigratedConnection()
    await expect(applyMigrations(connection, [FIRST_MIGRATION, ...migrations])).rejects.toThrow(
      expectedError
    )
    expect(await connection.executeQuery(STATE_QUERY, [])).toEqual([[1, 1]])
  }
)

test('rebuilding a parent table does not cascade to its children', async () => {
  const connection = await openMigratedConnection()
  await applyMigrations(connection, [
    FIRST_MIGRATION,
    `CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);
     INSERT INTO new_parents SELECT id, NULL FROM parents;
     DROP TABLE parents;
     ALTER TABLE new_parents RENAME TO parents;`,
  ])
  expect(await connection.executeQuery(STATE_QUERY, [])).toEqual([[2, 1]])
  expect(await connection.executeQuery('PRAGMA foreign_keys', [])).toEqual([[1]])
})

test('a database from a newer release is refused', async () => {
  await expect(applyMigrations(await openMigratedConnection(), [])).rejects.toThrow(
    'user_version must be at most 0, received 1'
  )
})

test('a failed write rolls back without affecting concurrent operations', async () => {
  const database = await openDatabase(await createFakePlatform().openSqlite())
  const pet = { name: 'Zeytin', species: 'dog', createdAt: 0 }
  let commitCount = 0
  database.subscribe(() => commitCount++)

  const results = await Promise.allSettled([
    database.write(async db => {
      await upsertPet(db, { ...pet, id: 'rolled-back' })
      throw new Error('operation failed')
    }),
    database.read(selectPets),
    database.write(db => upsertPet(db, { ...pet, id: 'committed' })),
  ])

  expect(results).toMatchObject([{ status: 'rejected' }, { value: [] }, { status: 'fulfilled' }])
  expect(await database.read(selectPets)).toMatchObject([{ id: 'committed' }])
  expect(commitCount).toBe(1)
})
