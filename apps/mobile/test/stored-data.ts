import { portableSettingsSchema } from '../src/services/backup/backup-format'

/** Caches and unfinished work. Any other table must survive a backup, so a new one is compared too. */
const DEVICE_TABLES = [
  'settings',
  'active_walks',
  'walk_event_batches',
  'walk_checkpoints',
  'hazard_snapshots',
  'hazard_warnings',
  'hazard_drafts',
  'pet_revocations',
]

/** Reads by raw SQL, independently of the backup's own table list. */
export async function readStoredData({ platform, context }) {
  const connection = await platform.openSqlite()
  const tables = {}
  await context.database.read(async () => {
    const tableNames = await connection.executeQuery(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
      []
    )
    for (const tableName of tableNames.flat().filter(name => !DEVICE_TABLES.includes(name))) {
      const columnNames = (
        await connection.executeQuery('SELECT name FROM pragma_table_info(?)', [tableName])
      ).flat()
      const rows = await connection.executeQuery(`SELECT * FROM ${tableName} ORDER BY rowid`, [])
      tables[tableName] = rows.map(row =>
        Object.fromEntries(columnNames.map((name, index) => [name, row[index]]))
      )
    }
  })
  const photos = {}
  for (const name of await platform.files.listFiles({ root: 'documents', path: 'photos' })) {
    photos[name] = await platform.files.readBase64({ root: 'documents', path: `photos/${name}` })
  }
  return {
    tables,
    photos,
    settings: portableSettingsSchema.parse(context.settingsStore.getState()),
  }
}
