import type { GpsQuality } from '@patiyol/shared'
import LocateIcon from 'lucide-react-native/icons/locate'
import Signal from 'lucide-react-native/icons/signal'
import SignalHigh from 'lucide-react-native/icons/signal-high'
import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StatusBadge } from '../ui/StatusBadge'

const BADGES = {
  searching: { tone: 'info', icon: LocateIcon },
  weak: { tone: 'warning', icon: LocateOff },
  fair: { tone: 'success', icon: SignalHigh },
  good: { tone: 'success', icon: Signal },
} as const

export function GpsBadge({ quality }: { quality: GpsQuality }): ReactElement {
  const { t } = useTranslation()
  return <StatusBadge label={t(`walks.gps.${quality}`)} {...BADGES[quality]} />
}
