import type { Browser } from '@playwright/test'
import express from 'express'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import fs from 'node:fs/promises'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createPdfHandler } from '../../dev/chromium'
import type { DeviceState } from '../../dev/fakes/device-state'
import type { FakePlatform } from '../../dev/fakes/node/fake-platform'
import {
  SNAPSHOT_DATABASE_NAME,
  SNAPSHOT_MANIFEST_NAME,
  type SnapshotManifest,
} from '../../dev/fakes/snapshot'

const BUILD_DIRECTORY = path.join(require.resolve('@patiyol/preview/package.json'), '../dist')

export interface PreviewServer {
  url: string
  /** Copies the database and documents of `platform`. Returns the URL that starts from them. */
  publishSnapshot(platform: FakePlatform, state: DeviceState): Promise<URL>
  close(): Promise<void>
}

async function writeSnapshot(
  outputDirectory: string,
  platform: FakePlatform,
  state: DeviceState
): Promise<void> {
  const connection = await platform.openSqlite()
  await connection.executeQuery('VACUUM INTO ?', [
    path.join(outputDirectory, SNAPSHOT_DATABASE_NAME),
  ])

  const manifest: SnapshotManifest = { state, files: [] }
  const documentsDirectory = path.join(platform.directory, 'documents')
  await fs.mkdir(documentsDirectory, { recursive: true })
  for (const relativePath of await fs.readdir(documentsDirectory, { recursive: true })) {
    const sourcePath = path.join(documentsDirectory, relativePath)
    if ((await fs.stat(sourcePath)).isDirectory()) continue
    await fs.copyFile(sourcePath, path.join(outputDirectory, String(manifest.files.length)))
    manifest.files.push({ root: 'documents', path: relativePath.replaceAll(path.sep, '/') })
  }
  await fs.writeFile(path.join(outputDirectory, SNAPSHOT_MANIFEST_NAME), JSON.stringify(manifest))
}

/** Serves the exported preview on a free loopback port. */
export async function startPreviewServer(browser: Browser): Promise<PreviewServer> {
  if (!existsSync(path.join(BUILD_DIRECTORY, 'index.html'))) {
    throw new Error(`${BUILD_DIRECTORY} has no build; run npm run build -w @patiyol/preview`)
  }
  const snapshotsDirectory = await fs.mkdtemp(path.join(tmpdir(), 'patiyol-snapshots-'))
  const server = express()
    .use(express.static(BUILD_DIRECTORY))
    .use('/snapshots', express.static(snapshotsDirectory))
    .post(
      '/pdf',
      createPdfHandler(async () => browser)
    )
    .listen(0, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`

  return {
    url,
    async publishSnapshot(platform, state) {
      const outputDirectory = await fs.mkdtemp(`${snapshotsDirectory}${path.sep}`)
      await writeSnapshot(outputDirectory, platform, state)
      return new URL(`/?snapshot=${path.basename(outputDirectory)}`, url)
    },
    async close() {
      server.close().closeAllConnections()
      await fs.rm(snapshotsDirectory, { recursive: true, force: true })
    },
  }
}
