import type { Deal } from '@patiyol/shared'
import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlatform } from '../../hooks/use-service-context'
import { Button } from '../ui/Button'
import { Section } from '../ui/Section'
import { CopyCodeButton } from './CopyCodeButton'

export function DealCodeSection({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation()
  const { links } = usePlatform()
  const { url } = deal
  return (
    <Section title={t('deals.code.title')}>
      <CopyCodeButton deal={deal} isLarge />
      {url ? (
        <Button
          variant="text"
          size="small"
          icon={ExternalLink}
          label={t('deals.code.openWebsite', { host: url.split(/[/?#]/)[2] ?? url })}
          onPress={() => links.openUrl(url)}
          className="-my-1.5"
        />
      ) : null}
    </Section>
  )
}
