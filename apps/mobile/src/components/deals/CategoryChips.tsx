import { DEAL_CATEGORIES, type DealCategory } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '../ui/Chip'
import { ChipRow } from '../ui/ChipRow'

interface CategoryChipsProps {
  value: DealCategory | null
  onChange: (category: DealCategory | null) => void
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ChipRow>
      {[null, ...DEAL_CATEGORIES].map(category => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={t(`deals.categories.${category ?? 'all'}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  )
}
