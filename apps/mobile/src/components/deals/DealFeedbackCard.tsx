import type { Deal } from '@patiyol/shared'
import ThumbsDown from 'lucide-react-native/icons/thumbs-down'
import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useIsSignedIn } from '../../hooks/account/use-session'
import { useDealFeedback } from '../../hooks/deals/use-deal-feedback'
import { useIsOnline } from '../../hooks/server/use-is-online'
import { AppText } from '../ui/AppText'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Section } from '../ui/Section'

export function DealFeedbackCard({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isSignedIn = useIsSignedIn()
  const { ownAnswer, isPending, submitAnswer } = useDealFeedback(deal.id)
  const onlineHint = t(isSignedIn ? 'deals.feedback.hint' : 'deals.feedback.guestHint')

  return (
    <Section title={t('deals.feedback.title')}>
      {ownAnswer === undefined ? (
        <Card className="gap-3">
          <AppText variant="small" color="on-surface-variant">
            {isOnline ? onlineHint : t('deals.feedback.offlineHint')}
          </AppText>
          <View className="flex-row gap-3">
            {[true, false].map(worked => (
              <Button
                key={String(worked)}
                variant="outline"
                icon={worked ? ThumbsUp : ThumbsDown}
                label={t(worked ? 'deals.feedback.yes' : 'deals.feedback.no')}
                isDisabled={!isOnline || isPending}
                haptic="selection"
                onPress={() => submitAnswer(worked)}
                className="flex-1"
              />
            ))}
          </View>
        </Card>
      ) : (
        <Banner
          tone={ownAnswer ? 'success' : 'neutral'}
          icon={ownAnswer ? ThumbsUp : ThumbsDown}
          message={t(ownAnswer ? 'deals.feedback.answeredYes' : 'deals.feedback.answeredNo')}
          detail={t('deals.feedback.thanks')}
        />
      )}
    </Section>
  )
}
