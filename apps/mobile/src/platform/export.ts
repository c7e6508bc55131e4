import type { FileLocation } from './files'

export interface Printer {
  /** Renders `html` on A4 pages to `destination`. Images must be inline. */
  renderPdf(html: string, destination: FileLocation): Promise<void>
  /** Opens the system print dialog. Resolves on cancel too. */
  printHtml(html: string): Promise<void>
}

/** Each method opens the system share sheet and resolves on cancel too. */
export interface Sharing {
  shareFile(file: FileLocation, options: { mimeType: string; title: string }): Promise<void>
  shareText(text: string): Promise<void>
}
