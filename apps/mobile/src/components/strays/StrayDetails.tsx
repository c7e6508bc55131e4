import type { Stray } from '@patiyol/shared'
import Syringe from 'lucide-react-native/icons/syringe'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useClock } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { AnimalHeading } from '../community/AnimalHeading'
import { createStrayPin } from '../community/community-pins'
import { LocationSection } from '../community/LocationSection'
import { SharedPhotoView } from '../server/SharedPhotoView'
import { AppText } from '../ui/AppText'
import { DetailRow } from '../ui/DetailRow'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'

const PHOTO_STYLE = { width: 256, height: 216 }
/** Encloses a 7-character geohash cell. */
const APPROXIMATE_RADIUS_M = 110

export function StrayDetails({ stray }: { stray: Stray }): ReactElement {
  const { t } = useTranslation()
  const { formatDate, formatTimeAgo } = useFormatter()
  const { nowMs } = useClock()
  const { caregiverCount, isCaregiver } = stray
  const pin = createStrayPin(t, stray)
  const age = formatTimeAgo(nowMs - Date.parse(stray.updatedAt))
  const vaccines = [...stray.vaccines].sort((first, second) =>
    second.date.localeCompare(first.date)
  )

  function describeCaregivers(): string {
    if (caregiverCount === 0) return t('strays.caregivers.none')
    if (!isCaregiver) return t('strays.caregivers.count', { count: caregiverCount })
    return caregiverCount === 1
      ? t('strays.caregivers.onlyYou')
      : t('strays.caregivers.youAndOthers', { count: caregiverCount - 1 })
  }

  return (
    <>
      {stray.photoKeys.length > 0 && (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          className="-mx-4 shrink-0 grow-0"
          contentContainerClassName="gap-2 px-4"
        >
          {stray.photoKeys.map((photoKey, index) => (
            <SharedPhotoView
              key={photoKey}
              photo={photoKey}
              label={t('map.photos.label', { number: index + 1 })}
              style={PHOTO_STYLE}
            />
          ))}
        </ScrollView>
      )}
      <AnimalHeading
        icon={pin.icon}
        tone={pin.tone}
        name={pin.label}
        summary={`${t(`pets.species.${stray.species}`)} · ${t('strays.updated', { age })}`}
      />
      {stray.note !== null && <AppText selectable>{stray.note}</AppText>}
      <ListCard>
        <DetailRow label={t('strays.fields.earTag')} value={stray.earTag ?? t('strays.noEarTag')} />
        <DetailRow
          label={t('strays.fields.neutered')}
          value={t(`strays.neutered.${stray.neutered}`)}
        />
        <DetailRow label={t('strays.caregivers.title')} value={describeCaregivers()} />
      </ListCard>
      <Section title={t('strays.vaccines.title')}>
        {vaccines.length === 0 ? (
          <AppText color="on-surface-variant">{t('strays.vaccines.none')}</AppText>
        ) : (
          <ListCard>
            {vaccines.map(({ name, date }, index) => (
              <ListRow
                key={index}
                icon={Syringe}
                tone="success"
                title={name}
                subtitle={formatDate(date)}
              />
            ))}
          </ListCard>
        )}
      </Section>
      <LocationSection
        title={t('strays.fields.position')}
        pin={isCaregiver ? pin : { ...pin, circle: { radiusM: APPROXIMATE_RADIUS_M } }}
      >
        {!isCaregiver && (
          <AppText variant="small" color="on-surface-variant">
            {t('strays.approximate')}
          </AppText>
        )}
      </LocationSection>
    </>
  )
}
