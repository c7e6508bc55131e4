import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { NoPetsState } from '../../components/pets/NoPetsState'
import { PetSwitcher } from '../../components/pets/PetSwitcher'
import { Screen } from '../../components/ui/Screen'
import { AccessProblemBanner } from '../../components/walks/AccessProblemBanner'
import { StartWalkPanel } from '../../components/walks/StartWalkPanel'
import { WalkHistoryList } from '../../components/walks/WalkHistoryList'
import { useActivePet } from '../../hooks/pets/use-pet-list'
import { useHasActiveWalk } from '../../hooks/walks/use-active-walk'
import { useWalkAccess } from '../../hooks/walks/use-walk-access'

export function WalkScreen(): ReactElement {
  const { t } = useTranslation()
  const pet = useActivePet()
  const hasActiveWalk = useHasActiveWalk()
  const { problem } = useWalkAccess()
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Walk')}
      isScrollable={!pet}
      footer={pet?.archivedAt === null && !hasActiveWalk && <StartWalkPanel petId={pet.id} />}
    >
      {pet ? (
        <>
          <View className="px-4 pb-3">
            <PetSwitcher />
          </View>
          <WalkHistoryList
            key={pet.id}
            petId={pet.id}
            notice={problem && <AccessProblemBanner problem={problem} />}
          />
        </>
      ) : (
        <NoPetsState />
      )}
    </Screen>
  )
}
