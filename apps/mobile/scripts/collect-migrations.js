// Metro cannot import .sql files, so the app reads the migrations from one JSON module.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs')
const path = require('node:path')

const migrationDirectory = path.join(__dirname, '../src/database/migrations')
const migrations = readdirSync(migrationDirectory)
  .filter(fileName => fileName.endsWith('.sql'))
  .sort()
  .map(fileName => readFileSync(path.join(migrationDirectory, fileName), 'utf8'))

writeFileSync(`${migrationDirectory}.json`, `${JSON.stringify(migrations, null, 2)}\n`)
