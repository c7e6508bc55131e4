import { addDays, getDaysBetween, getNextBirthday } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import Cake from 'lucide-react-native/icons/cake'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { useToday } from '../../hooks/use-clock'
import { useFormatter } from '../../hooks/use-formatter'
import { StatCard } from '../ui/StatCard'

export function BirthdayCard({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate } = useFormatter()
  const today = useToday()

  function getText(): { value: string; caption: string } {
    if (!pet.birthDate) {
      return { value: t('vaccines.home.noBirthDate'), caption: t('vaccines.home.addBirthDate') }
    }
    // An estimate in whole years falls on the day that it was entered, which is not a birthday.
    const fromDate = pet.isBirthDateEstimated ? addDays(today, 1) : today
    const { date, ageYears } = getNextBirthday(pet.birthDate, fromDate)
    const count = getDaysBetween(today, date)
    return {
      value: count === 0 ? t('common.today') : t('common.durations.days', { count }),
      caption: t(pet.isBirthDateEstimated ? 'vaccines.home.turnsAbout' : 'vaccines.home.turns', {
        age: ageYears,
        date: formatDate(date, 'dayMonth'),
      }),
    }
  }

  return (
    <StatCard
      {...getText()}
      icon={Cake}
      label={t('vaccines.home.birthday')}
      onPress={() =>
        navigation.navigate(pet.birthDate ? 'PetProfile' : 'PetForm', { petId: pet.id })
      }
    />
  )
}
