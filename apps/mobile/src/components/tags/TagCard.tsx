import type { Tag } from '@patiyol/shared'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { QR_ERROR_CORRECTION_LEVEL } from '../../services/tags/qr-format'
import { AppText } from '../ui/AppText'
import { Card } from '../ui/Card'

/** Black on white in both themes: not every reader accepts an inverted code. */
export function TagCard({ tag }: { tag: Tag }): ReactElement {
  const { t } = useTranslation()
  return (
    <Card className="items-center gap-2">
      <View
        accessible
        role="img"
        aria-label={t('tags.codeLabel', { name: tag.petName })}
        className="overflow-hidden rounded-input"
      >
        <QRCode value={tag.url} size={224} quietZone={28} ecl={QR_ERROR_CORRECTION_LEVEL} />
      </View>
      <AppText variant="heading" className="max-w-full text-center">
        {tag.petName}
      </AppText>
    </Card>
  )
}
