import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, View } from 'react-native'
import type { NearbyClinics } from '../../hooks/clinics/use-clinics'
import {
  CLINIC_AVAILABILITIES,
  type ClinicAvailability,
} from '../../services/clinics/clinic-groups'
import { AppText } from '../ui/AppText'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Section } from '../ui/Section'
import { Touchable } from '../ui/Touchable'
import { ClinicDetails, getClinicName } from './ClinicDetails'
import { CallFirstBanner, DatasetCredit, MapsSearchButton } from './ClinicNotices'

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 }

export function ClinicSectionList({
  groups,
  dataset,
  header,
}: NearbyClinics & { header: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const hasOpenClinic = groups.open.length > 0
  const sections = CLINIC_AVAILABILITIES.filter(key => groups[key].length > 0).map(key => ({
    key,
    data: key === 'unknown' && hasOpenClinic && !isExpanded ? [] : groups[key],
  }))

  function renderGroupHeader(availability: ClinicAvailability): ReactElement {
    const title = `${t(`clinics.groups.${availability}`)} (${groups[availability].length})`
    if (availability !== 'unknown' || !hasOpenClinic) return <Section title={title} />
    return (
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2"
      >
        <AppText variant="bodyStrong" className="flex-1">
          {title}
        </AppText>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
    )
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          <CallFirstBanner />
          {!hasOpenClinic && <AppText color="on-surface-variant">{t('clinics.noneOpen')}</AppText>}
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View className="pt-3">{renderGroupHeader(section.key)}</View>
      )}
      renderItem={({ item: clinic }) => (
        <Card className="mt-3 gap-2">
          <AppText variant="bodyStrong" role="heading" aria-level={3}>
            {getClinicName(t, clinic)}
          </AppText>
          <ClinicDetails clinic={clinic} distanceM={clinic.distanceM} />
        </Card>
      )}
      ListFooterComponent={
        <View className="gap-3 pt-4">
          <MapsSearchButton variant="neutral" />
          <DatasetCredit dataset={dataset} />
        </View>
      }
    />
  )
}
