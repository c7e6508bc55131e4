import type { CalendarDate } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import History from 'lucide-react-native/icons/history'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import type { Pet } from '../../database/schema/pets'
import { useFormatter } from '../../hooks/use-formatter'
import { useVaccineRecordQuery } from '../../hooks/vaccines/use-vaccine-schedules'
import type { GivenDoseEntry } from '../../services/vaccines/vaccine-record'
import { describeAdministration } from '../../services/vaccines/vaccine-text'
import { EmptyState } from '../ui/EmptyState'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { QueryContent } from '../ui/QueryContent'
import { Section } from '../ui/Section'
import { StatusBadge } from '../ui/StatusBadge'
import { getVaccineIcon } from './vaccine-appearance'

interface Visit {
  date: CalendarDate
  doses: GivenDoseEntry[]
}

/** `doses` must be ordered by date. */
function groupDosesByDate(doses: GivenDoseEntry[]): Visit[] {
  const visits: Visit[] = []
  for (const dose of doses) {
    const visit = visits.at(-1)
    if (visit?.date === dose.givenDate) visit.doses.push(dose)
    else visits.push({ date: dose.givenDate, doses: [dose] })
  }
  return visits
}

function VisitCard({ date, doses }: Visit): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useFormatter()
  return (
    <View className="px-4 pb-3">
      <Section title={formatDate(date, 'long')}>
        <ListCard>
          {doses.map((dose, index) => (
            <ListRow
              // An id as the key would remount the rows of each recycled cell.
              key={index}
              icon={getVaccineIcon(dose.protocolKey)}
              tone={dose.invalidText ? 'warning' : 'success'}
              title={dose.name}
              subtitle={dose.invalidText ?? describeAdministration(t, dose)}
              trailing={
                dose.invalidText ? (
                  <StatusBadge
                    tone="warning"
                    icon={TriangleAlert}
                    label={t('vaccines.status.invalid')}
                  />
                ) : null
              }
              onPress={() =>
                navigation.navigate('DoseEdit', { itemId: dose.itemId, doseId: dose.id })
              }
            />
          ))}
        </ListCard>
      </Section>
    </View>
  )
}

/** Scrolls itself. */
export function DoseHistoryList({
  pet,
  onOpenVaccines,
}: {
  pet: Pet
  onOpenVaccines: () => void
}): ReactElement {
  const { t } = useTranslation()
  const query = useVaccineRecordQuery(pet)
  const visits = useMemo(() => groupDosesByDate(query.data?.givenDoses ?? []), [query.data])
  return (
    <QueryContent query={query}>
      {() =>
        visits.length > 0 ? (
          <FlashList
            key={pet.id}
            data={visits}
            keyExtractor={visit => visit.date}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <VisitCard {...item} />}
          />
        ) : (
          <ScrollView contentContainerClassName="grow px-4">
            <EmptyState
              icon={History}
              tone="success"
              title={t('vaccines.history.emptyTitle')}
              message={t('vaccines.history.emptyMessage')}
              action={{ label: t('vaccines.history.emptyAction'), onPress: onOpenVaccines }}
            />
          </ScrollView>
        )
      }
    </QueryContent>
  )
}
