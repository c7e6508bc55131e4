import { MINUTE_MS } from '@patiyol/shared'
import Play from 'lucide-react-native/icons/play'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSetting, useUpdateSettings } from '../../hooks/settings/use-settings'
import { useServiceContext } from '../../hooks/use-service-context'
import { speakMilestone } from '../../services/walks/voice-announcements'
import { Button } from '../ui/Button'
import { Field } from '../ui/Field'
import { SegmentedControl } from '../ui/SegmentedControl'
import { ToggleRow } from '../ui/ToggleRow'

const DISTANCE_INTERVALS_M = [250, 500, 1000, 2000]
const TIME_INTERVALS_MIN = [5, 10, 15, 30]
const SAMPLE_MILESTONE = { kind: 'distance', distanceM: 1000, durationMs: 14 * MINUTE_MS } as const

export function VoiceSettings(): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const { mutate: updateSettings } = useUpdateSettings()
  const isVoiceEnabled = useSetting('isVoiceEnabled')
  const voiceEveryM = useSetting('voiceEveryM')
  const voiceEveryMin = useSetting('voiceEveryMin')

  return (
    <View>
      <ToggleRow
        icon={Volume2}
        title={t('walks.voice.title')}
        subtitle={t('walks.voice.hint')}
        isChecked={isVoiceEnabled}
        onChange={isChecked => updateSettings({ isVoiceEnabled: isChecked })}
      />
      {isVoiceEnabled && (
        <View className="gap-3 pb-4">
          <Field label={t('walks.voice.distanceInterval')}>
            <SegmentedControl
              label={t('walks.voice.distanceInterval')}
              options={DISTANCE_INTERVALS_M.map(value => ({
                value,
                label: value < 1000 ? `${value} m` : `${value / 1000} km`,
              }))}
              value={voiceEveryM}
              onChange={value => updateSettings({ voiceEveryM: value })}
            />
          </Field>
          <Field label={t('walks.voice.timeInterval')}>
            <SegmentedControl
              label={t('walks.voice.timeInterval')}
              options={TIME_INTERVALS_MIN.map(value => ({
                value,
                label: t('walks.duration.minutes', { minutes: value }),
              }))}
              value={voiceEveryMin}
              onChange={value => updateSettings({ voiceEveryMin: value })}
            />
          </Field>
          <Button
            variant="tonal"
            size="small"
            icon={Play}
            label={t('walks.voice.sample')}
            onPress={() => speakMilestone(context, SAMPLE_MILESTONE)}
          />
        </View>
      )}
    </View>
  )
}
