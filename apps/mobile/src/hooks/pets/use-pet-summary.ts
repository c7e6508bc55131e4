import { useTranslation } from 'react-i18next'
import type { Pet } from '../../database/schema/pets'
import { getAge } from '../../services/pets/pet-age'
import { useToday } from '../use-clock'
import { useFormatter } from '../use-formatter'

/** "Kangal mix · 12 weeks · 8.4 kg". */
export function usePetSummary(pet: Pet): string {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const today = useToday()
  const parts = [pet.breed ?? t(`pets.species.${pet.species}`)]
  if (pet.birthDate && pet.archivedAt === null) {
    const { count, unit } = getAge(pet.birthDate, today)
    const age = count === 0 ? t('pets.age.newborn') : t(`pets.age.${unit}`, { count })
    parts.push(pet.isBirthDateEstimated ? t('pets.age.estimated', { age }) : age)
  }
  if (pet.weightKg) parts.push(`${formatNumber(pet.weightKg)}\u00A0kg`)
  return parts.join(' · ')
}
