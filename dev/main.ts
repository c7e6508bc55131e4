import { chromium, type Browser } from '@playwright/test'
import express from 'express'
import getPort from 'get-port'
import { fork, type ChildProcess, type ForkOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'
import { createPdfHandler, getChromiumLaunchOptions } from './chromium'

const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 4000}`
const previewPort = await getPort({ port: Number(process.env.PREVIEW_PORT ?? 8081) })
const previewUrl = `http://localhost:${previewPort}`

async function startPdfServer(): Promise<string> {
  let browser: Browser | undefined
  const port = await getPort()
  express()
    .use((request, response, next) => {
      if (request.headers.origin !== previewUrl) return void response.sendStatus(403)
      response.set('Access-Control-Allow-Origin', previewUrl)
      next()
    })
    .post(
      '/',
      createPdfHandler(async () => (browser ??= await chromium.launch(getChromiumLaunchOptions())))
    )
    .listen(port, '127.0.0.1')
  return `http://127.0.0.1:${port}`
}

function startProcess(modulePath: string, args: string[], options: ForkOptions): ChildProcess {
  const child = fork(modulePath, args, options)
  process.on('exit', () => child.kill())
  return child
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit())

startProcess(path.join(import.meta.dirname, 'server.ts'), [], {}).on('exit', () =>
  console.log('The backend has stopped. Pets, health records and walks still work in the preview.')
)

startProcess(
  createRequire(import.meta.url).resolve('expo/bin/cli'),
  ['start', '--localhost', '--port', String(previewPort)],
  {
    cwd: path.join(import.meta.dirname, 'preview'),
    execArgv: [],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_PREVIEW_API_URL: apiUrl,
      EXPO_PUBLIC_PREVIEW_PDF_URL: await startPdfServer(),
    },
  }
).on('exit', exitCode => process.exit(exitCode ?? 1))

console.log(`\n  Preview  ${previewUrl}\n  Backend  ${apiUrl}\n`)
console.log('The first visit compiles the app, so the page can stay blank for a minute or two.\n')
