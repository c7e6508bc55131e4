import { PALETTES } from '../../theme/colors'
import type { Markup } from './markup'

const palette = PALETTES.light

export const HEALTH_RECORD_STYLE: Markup = {
  source: `<style>
    @page { size: A4; margin: 16mm }
    body { margin: 0; font: 10pt/1.35 system-ui, sans-serif; color: ${palette['on-surface']};
      overflow-wrap: anywhere; -webkit-print-color-adjust: exact }
    header { display: flex; align-items: center; gap: 6mm; padding-bottom: 4mm;
      border-bottom: 2pt solid ${palette.primary} }
    img { width: 30mm; height: 30mm; border-radius: 4mm; object-fit: cover }
    h1 { margin: 0; font-size: 22pt; line-height: 1.2 }
    h2 { margin: 6mm 0 2mm; font-size: 12pt; break-after: avoid }
    p { margin: 0 }
    dl { display: flex; flex-wrap: wrap; margin: 2mm 0 0 }
    dl div { box-sizing: border-box; width: 33.3%; padding: 2mm 3mm 0 0 }
    dd { margin: 0; font-weight: bold }
    dt, small, .note { font-size: 9pt; color: ${palette['on-surface-variant']} }
    small { display: block }
    section, footer { margin-top: 3mm; break-inside: avoid }
    table { width: 100%; table-layout: fixed; border-collapse: collapse }
    th { font-size: 9pt; background: ${palette['surface-variant']} }
    th, td { padding: 1.2mm 2mm; text-align: left; vertical-align: top;
      border-bottom: 0.5pt solid ${palette.divider} }
    .brand { font-weight: bold; color: ${palette['primary-text']} }
    .microchip { font-size: 12pt }
    .overdue { color: ${palette.error} }
  </style>`,
}
