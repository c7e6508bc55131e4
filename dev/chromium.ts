import type { Browser, LaunchOptions } from '@playwright/test'
import { existsSync } from 'node:fs'
import type { RequestListener } from 'node:http'
import path from 'node:path'
import { text } from 'node:stream/consumers'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Uses `CHROMIUM_PATH`, the first Chromium on `PATH`, or else an installed Google Chrome. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(candidate => existsSync(candidate))
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-gpu'],
  }
}

async function renderPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true })
  try {
    await page.setContent(html)
    return await page.pdf({ format: 'A4', printBackground: true, preferCSSPageSize: true })
  } finally {
    await page.close()
  }
}

/** Answers a request whose body is HTML with a PDF: the preview's stand-in for the print engine. */
export function createPdfHandler(getBrowser: () => Promise<Browser>): RequestListener {
  return async (request, response) => {
    try {
      const pdf = await renderPdf(await getBrowser(), await text(request))
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf)
    } catch (error) {
      response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error))
    }
  }
}
