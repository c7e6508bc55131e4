import type { Deal } from '@patiyol/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { listDealCities } from '../../services/deals/deal-filters'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { ChoiceChips } from '../ui/ChoiceChips'
import { Sheet } from '../ui/Sheet'

interface CityFilterProps {
  deals: Deal[]
  value: string | null
  onChange: (city: string | null) => void
}

function CityChoices({ deals, value, onChange }: CityFilterProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ChoiceChips
      label={t('deals.city.title')}
      options={[
        { value: '', label: t('deals.city.all') },
        ...listDealCities(deals, value).map(city => ({ value: city, label: city })),
      ]}
      value={value ?? ''}
      onChange={city => onChange(city || null)}
    />
  )
}

export function CityFilter({ deals, value, onChange }: CityFilterProps): ReactElement {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const label = value ?? t('deals.city.all')

  function selectCity(city: string | null): void {
    setIsOpen(false)
    onChange(city)
  }

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon={MapPin}
        label={label}
        accessibilityLabel={t('deals.city.selected', { city: label })}
        onPress={() => setIsOpen(true)}
        className="-mr-3 max-w-[55%]"
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('deals.city.title')}>
        <AppText variant="small" color="on-surface-variant">
          {t('deals.city.hint')}
        </AppText>
        <CityChoices deals={deals} value={value} onChange={selectCity} />
      </Sheet>
    </>
  )
}
