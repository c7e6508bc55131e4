import { formatPhoneNumber, getWhatsAppUrl } from '@patiyol/shared'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Phone from 'lucide-react-native/icons/phone'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { fetchPublicTag } from '../../api/tags'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { ScanReportBanner } from '../../components/tags/ScanReportBanner'
import { AppText } from '../../components/ui/AppText'
import { Banner } from '../../components/ui/Banner'
import { Button } from '../../components/ui/Button'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'
import { useServerQuery } from '../../hooks/server/use-server-query'
import { useExternalApps } from '../../hooks/use-external-apps'
import { usePlatform } from '../../hooks/use-service-context'
import type { StackScreenProps } from '../../navigation/params'

export function ScannedTagScreen({
  navigation,
  route,
}: StackScreenProps<'ScannedTag'>): ReactElement {
  const { t } = useTranslation()
  const { links } = usePlatform()
  const { callPhoneNumber } = useExternalApps()
  const { tagId } = route.params
  const query = useServerQuery(['tags', 'public', tagId], api => fetchPublicTag(api, tagId), {
    staleTimeMs: 0,
  })
  const tag = query.data

  return (
    <Screen
      title={t('tags.title')}
      footer={
        tag && (
          <>
            <Button
              icon={Phone}
              label={t('tags.finder.call')}
              onPress={() => callPhoneNumber(tag.contactPhone)}
            />
            {tag.showWhatsApp && (
              <Button
                variant="outline"
                icon={MessageCircle}
                label={t('tags.finder.whatsApp')}
                onPress={() => links.openUrl(getWhatsAppUrl(tag.contactPhone))}
              />
            )}
          </>
        )
      }
    >
      {query.errorCode === 'not_found' ? (
        <EmptyState
          icon={QrCode}
          tone="neutral"
          title={t('tags.finder.revokedTitle')}
          message={t('tags.finder.revokedMessage')}
          action={{
            label: t('tags.finder.findVet'),
            onPress: () => navigation.navigate('EmergencyVets'),
          }}
        />
      ) : (
        <ServerQueryContent query={query}>
          {({ petName, contactPhone, isOwner }) => (
            <>
              {isOwner ? (
                <Banner message={t('tags.finder.ownTag')} />
              ) : (
                <ScanReportBanner tagId={tagId} />
              )}
              <EmptyState icon={PawPrint} title={petName} message={t('tags.finder.message')}>
                <AppText variant="title" selectable className="text-center">
                  {formatPhoneNumber(contactPhone)}
                </AppText>
              </EmptyState>
            </>
          )}
        </ServerQueryContent>
      )}
    </Screen>
  )
}
