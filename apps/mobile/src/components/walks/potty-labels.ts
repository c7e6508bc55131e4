import type { PottyKind } from '@patiyol/shared'
import type { TFunction } from 'i18next'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Droplet from 'lucide-react-native/icons/droplet'

export const POTTY_ICONS = { pee: Droplet, poop: CircleDot }

/** "Pee · 2", or "Pee" without a pin of that kind. */
export function formatPottyCount(
  t: TFunction,
  pins: readonly { kind: PottyKind }[],
  kind: PottyKind
): string {
  const pinCount = pins.filter(pin => pin.kind === kind).length
  const label = t(`walks.potty.${kind}`)
  return pinCount > 0 ? `${label} · ${pinCount}` : label
}
