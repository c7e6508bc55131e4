import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Tone } from '../../theme/colors'
import { AppText } from '../ui/AppText'
import { IconTile } from '../ui/IconTile'

interface AnimalHeadingProps {
  icon: LucideIcon
  tone: Tone
  name: string
  summary: string
}

export function AnimalHeading({ icon, tone, name, summary }: AnimalHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} size={48} />
      <View className="flex-1">
        <AppText variant="heading" role="heading" aria-level={2}>
          {name}
        </AppText>
        <AppText variant="small" color="on-surface-variant">
          {summary}
        </AppText>
      </View>
    </View>
  )
}
