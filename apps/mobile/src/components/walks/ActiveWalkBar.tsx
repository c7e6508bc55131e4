import { useNavigation } from '@react-navigation/native'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Footprints from 'lucide-react-native/icons/footprints'
import Pause from 'lucide-react-native/icons/pause'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useActiveWalk, useLiveTotals } from '../../hooks/walks/use-active-walk'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import { useWalkStatus } from '../../hooks/walks/use-walk-status'
import { formatStopwatch } from '../../i18n/walk-format'
import type { ActiveWalk } from '../../services/walks/walk-recorder'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'

function ActiveWalkButton({ walk }: { walk: ActiveWalk }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDistance } = useWalkFormatter()
  const { distanceM, durationS } = useLiveTotals(walk)
  const { isRecording, label } = useWalkStatus(walk)
  return (
    <Touchable
      aria-label={`${t('walks.returnToWalk')}. ${label}`}
      onPress={() => navigation.navigate('ActiveWalk')}
      className="min-h-12 flex-row items-center gap-2 bg-primary px-4 py-2"
    >
      <Icon icon={isRecording ? Footprints : Pause} color="on-primary" />
      <AppText variant="smallStrong" color="on-primary" numberOfLines={2} className="flex-1">
        {label}
      </AppText>
      <AppText variant="smallStrong" color="on-primary" isTabular maxFontSizeMultiplier={1.3}>
        {formatDistance(distanceM)} · {formatStopwatch(durationS)}
      </AppText>
      <Icon icon={ChevronUp} color="on-primary" />
    </Touchable>
  )
}

export function ActiveWalkBar(): ReactElement | null {
  const walk = useActiveWalk()
  return walk && <ActiveWalkButton walk={walk} />
}
