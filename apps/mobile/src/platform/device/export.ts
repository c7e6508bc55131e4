import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import type { Printer, Sharing } from '../export'
import { moveFile, resolveFile } from './files'

/** In points. Only iOS reads `margins`, and its renderer can ignore the margin of CSS `@page`. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } }

export const printer: Printer = {
  async renderPdf(html, destination) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE })
    await moveFile(uri, destination)
  },
  async printHtml(html) {
    await printAsync({ html, ...A4_PAGE }).catch((error: { code?: string }) => {
      // iOS rejects when the user closes the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error
    })
  },
}

let pendingShare: Promise<unknown> | null = null

/** A concurrent share throws, so a second request joins the sheet that is already open. */
async function openShareSheet(startShare: () => Promise<unknown>): Promise<void> {
  pendingShare ??= startShare().finally(() => {
    pendingShare = null
  })
  await pendingShare
}

export const sharing: Sharing = {
  shareFile: (file, { mimeType, title }) =>
    openShareSheet(() => shareAsync(resolveFile(file).uri, { mimeType, dialogTitle: title })),
  shareText: message => openShareSheet(() => Share.share({ message })),
}
