import type { ProtocolItem } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/ui/AppText'
import { Banner } from '../../components/ui/Banner'
import { Button } from '../../components/ui/Button'
import { Card } from '../../components/ui/Card'
import { ListCard } from '../../components/ui/ListCard'
import { ListRow } from '../../components/ui/ListRow'
import { QueryContent } from '../../components/ui/QueryContent'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { StatusBadge } from '../../components/ui/StatusBadge'
import { DoseTimeline } from '../../components/vaccines/DoseTimeline'
import { MissingRecordState } from '../../components/vaccines/MissingRecordState'
import { NextDoseSummary } from '../../components/vaccines/NextDoseSummary'
import { getVaccineIcon } from '../../components/vaccines/vaccine-appearance'
import { VaccineActions } from '../../components/vaccines/VaccineActions'
import type { VaccineDose } from '../../database/schema/vaccines'
import { useLocalMutation } from '../../hooks/use-local-data'
import { useUndoableMutation } from '../../hooks/vaccines/use-undoable-mutation'
import { useItemScheduleQuery } from '../../hooks/vaccines/use-vaccine-schedules'
import type { StackScreenProps } from '../../navigation/params'
import { deleteVaccineItem, editVaccineItem } from '../../services/vaccines/vaccine-items'
import type { VaccineSchedule } from '../../services/vaccines/vaccine-schedule'
import { getVaccineName } from '../../services/vaccines/vaccine-text'
import { dismissToast, requestConfirmation } from '../../store/overlay-store'

function PurposeCard({ protocolItem }: { protocolItem: ProtocolItem }): ReactElement {
  const { t } = useTranslation()
  const { key, label } = protocolItem
  return (
    <Card className="items-start gap-2">
      <StatusBadge
        tone="primary"
        icon={getVaccineIcon(key)}
        label={t(`vaccines.labels.${label}`)}
      />
      <AppText>{t(`vaccines.items.${key}.purpose`)}</AppText>
      <AppText variant="small" color="on-surface-variant">
        {t(`vaccines.items.${key}.note`)}
      </AppText>
    </Card>
  )
}

function VaccineDetail({ schedule }: { schedule: VaccineSchedule<VaccineDose> }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const saveItem = useUndoableMutation(editVaccineItem)
  const deleteMutation = useLocalMutation(deleteVaccineItem)
  const { item, protocolItem, inactiveReason } = schedule
  const [nextDose] = schedule.plannedDoses
  const name = getVaccineName(t, item)

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('vaccines.actions.deleteTitle', { name }),
      message: t('vaccines.actions.deleteMessage', { count: schedule.history.length }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    // An Undo that is still on screen refers to this item.
    dismissToast()
    await deleteMutation.mutateAsync(item.id)
    navigation.goBack()
  }

  const footer = nextDose ? (
    <Button
      icon={Check}
      label={t('vaccines.markDone')}
      onPress={() => navigation.navigate('DoseForm', { petId: item.petId, itemId: item.id })}
    />
  ) : (
    inactiveReason === 'stopped' && (
      <Button
        icon={Play}
        label={t('vaccines.actions.resume')}
        onPress={() => saveItem({ id: item.id, isStopped: false }, t('vaccines.actions.updated'))}
      />
    )
  )

  return (
    <Screen title={name} footer={footer}>
      {nextDose && <NextDoseSummary schedule={schedule} dose={nextDose} />}
      {inactiveReason && (
        <Banner tone="neutral" message={t(`vaccines.detail.inactive.${inactiveReason}`)} />
      )}
      {protocolItem?.species === 'cat' && protocolItem.category === 'parasite' && (
        <Banner tone="warning" message={t('vaccines.permethrinWarning')} />
      )}
      <Section title={t('vaccines.detail.timeline')}>
        <DoseTimeline schedule={schedule} />
      </Section>
      {protocolItem && (
        <Section title={t('vaccines.detail.about')}>
          <PurposeCard protocolItem={protocolItem} />
        </Section>
      )}
      {!inactiveReason && (
        <Section title={t('vaccines.detail.adjust')}>
          <VaccineActions schedule={schedule} />
        </Section>
      )}
      <ListCard>
        <ListRow
          icon={Trash}
          tone="error"
          title={t('vaccines.actions.delete')}
          onPress={confirmDeletion}
        />
      </ListCard>
    </Screen>
  )
}

export function VaccineDetailScreen({ route }: StackScreenProps<'VaccineDetail'>): ReactElement {
  const { t } = useTranslation()
  const query = useItemScheduleQuery(route.params.itemId)
  if (query.data) return <VaccineDetail key={query.data.item.id} schedule={query.data} />
  return (
    <Screen title={t('vaccines.sections.vaccines')}>
      <QueryContent query={query}>{() => <MissingRecordState />}</QueryContent>
    </Screen>
  )
}
