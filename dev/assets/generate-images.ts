import { PALETTES } from '@patiyol/mobile/src/theme/colors'
import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets/images')
const { primary, background } = PALETTES.light

/** A paw print with a road that winds through its pad, in a 1024 × 1024 box. */
const DEFINITIONS = `
  <linearGradient id="coral" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#FF8A6B"/>
    <stop offset="0.5" stop-color="${primary}"/>
    <stop offset="1" stop-color="#F55C4B"/>
  </linearGradient>
  <path id="toe" d="M0-104C42-104 74-42 74 16C74 70 42 100 0 100S-74 70-74 16C-74-42-42-104 0-104Z"/>
  <mask id="paw">
    <g fill="white">
      <use href="#toe" transform="translate(244 462) rotate(-27) scale(0.9)"/>
      <use href="#toe" transform="translate(410 292) rotate(-10) scale(1.04)"/>
      <use href="#toe" transform="translate(614 292) rotate(10) scale(1.04)"/>
      <use href="#toe" transform="translate(780 462) rotate(27) scale(0.9)"/>
      <path d="M512 450C586 450 622 504 656 556C692 610 760 646 760 726C760 792 710 834 648 834
        C594 834 562 816 512 816S430 834 376 834C314 834 264 792 264 726C264 646 332 610 368 556
        C402 504 438 450 512 450Z"/>
    </g>
    <path d="M388 850C410 760 520 722 512 668C506 628 446 612 454 562C460 528 506 512 552 504
      C520 518 496 534 500 556C508 592 610 596 622 668C632 732 580 776 590 850Z"/>
    <g fill="none" stroke="white" stroke-linecap="round">
      <path d="M502 806Q510 782 528 760" stroke-width="20"/>
      <path d="M552 724Q562 706 566 690" stroke-width="16"/>
      <path d="M563 656Q558 644 548 634" stroke-width="12"/>
      <path d="M524 617L510 608" stroke-width="9"/>
    </g>
  </mask>`

function drawPaw(color: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <rect width="1024" height="1024" fill="${color}" mask="url(#paw)"/></g>`
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#coral)"/>`
}

const IMAGES = [
  // The App Store rejects an icon with an alpha channel.
  {
    name: 'icon',
    sizePx: 1024,
    isOpaque: true,
    body: drawBackground(0) + drawPaw(background, 1.04),
  },
  // Android's masks guarantee only a central circle of 66/108 of the width.
  { name: 'adaptive-icon', sizePx: 1024, body: drawPaw(background, 0.68) },
  { name: 'splash-icon', sizePx: 1024, body: drawBackground(512) + drawPaw(background, 0.92) },
  { name: 'notification-icon', sizePx: 96, body: drawPaw('white', 1.36) },
]

await mkdir(OUTPUT_DIRECTORY, { recursive: true })
for (const { name, sizePx, isOpaque, body } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><defs>${DEFINITIONS}</defs>${body}</svg>`
  const image = sharp(Buffer.from(svg)).resize(sizePx).png({ compressionLevel: 9 })
  await (isOpaque ? image.removeAlpha() : image).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`))
}
