import type { DoseStatus, ProtocolKey } from '@patiyol/shared'
import type { LucideIcon } from 'lucide-react-native'
import Bug from 'lucide-react-native/icons/bug'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Syringe from 'lucide-react-native/icons/syringe'
import Worm from 'lucide-react-native/icons/worm'
import type { Tone } from '../../theme/colors'

const ITEM_ICONS: Partial<Record<ProtocolKey, LucideIcon>> = {
  rabies: ShieldCheck,
  exam: Stethoscope,
  'internal-parasites': Worm,
  'external-parasites': Bug,
}

export const STATUS_TONES: Record<DoseStatus, Tone> = {
  overdue: 'error',
  due: 'warning',
  scheduled: 'info',
  done: 'success',
}

export function getVaccineIcon(protocolKey: ProtocolKey | null): LucideIcon {
  return (protocolKey && ITEM_ICONS[protocolKey]) ?? Syringe
}
