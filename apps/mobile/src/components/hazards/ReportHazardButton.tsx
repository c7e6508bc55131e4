import type { Coordinates } from '@patiyol/shared'
import { useNavigation } from '@react-navigation/native'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../ui/IconButton'
import { Sheet } from '../ui/Sheet'
import { HazardTypeGrid } from './HazardTypeGrid'

/** A 44 pt round button for a corner of the walk map. */
export function ReportHazardButton({ position }: { position: Coordinates | null }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  // The position is taken at the first tap, since the walker moves on while choosing.
  const [report, setReport] = useState<{ position: Coordinates | null } | null>(null)
  return (
    <>
      <IconButton
        icon={TriangleAlert}
        color="error"
        label={t('hazards.form.newTitle')}
        onPress={() => setReport({ position })}
      />
      <Sheet
        title={t('hazards.form.newTitle')}
        isOpen={report !== null}
        onClose={() => setReport(null)}
      >
        <HazardTypeGrid
          onSelect={hazardType => {
            setReport(null)
            navigation.navigate('HazardForm', {
              hazardType,
              position: report?.position ?? position,
            })
          }}
        />
      </Sheet>
    </>
  )
}
