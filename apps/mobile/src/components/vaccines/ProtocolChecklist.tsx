import type { ProtocolItem, ProtocolKey } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { isEssentialItem, type ProtocolFormValues } from '../../services/vaccines/protocol-form'
import { ListCard } from '../ui/ListCard'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
import { ToggleRow } from '../ui/ToggleRow'
import { getVaccineIcon } from './vaccine-appearance'

interface ProtocolChecklistProps {
  control: Control<ProtocolFormValues>
  title: string
  items: ProtocolItem[]
  appliedKeys: (ProtocolKey | null)[]
}

export function ProtocolChecklist({
  control,
  title,
  items,
  appliedKeys,
}: ProtocolChecklistProps): ReactElement | null {
  const { t } = useTranslation()
  const { value, onChange } = useController({ control, name: 'protocolKeys' }).field
  if (items.length === 0) return null
  return (
    <Section title={title}>
      <ListCard>
        {items.map(item => {
          const { key, label } = item
          const content = { icon: getVaccineIcon(key), title: t(`vaccines.items.${key}.name`) }
          return appliedKeys.includes(key) ? (
            <ListRow
              key={key}
              {...content}
              tone="success"
              subtitle={t('vaccines.protocol.added')}
            />
          ) : (
            <ToggleRow
              key={key}
              {...content}
              role="checkbox"
              tone={isEssentialItem(item) ? 'primary' : 'neutral'}
              subtitle={t(`vaccines.labels.${label}`)}
              isChecked={value.includes(key)}
              onChange={isChecked =>
                onChange(isChecked ? [...value, key] : value.filter(otherKey => otherKey !== key))
              }
            />
          )
        })}
      </ListCard>
    </Section>
  )
}
