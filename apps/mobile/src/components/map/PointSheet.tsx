import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet'
import type { SharedPoint } from '@patiyol/shared'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getPointTypeName } from '../../hooks/map/point-appearance'
import { IconButton } from '../ui/IconButton'
import { PointDetails } from './PointDetails'

const ANIMATION_CONFIG = { duration: 250 }

/** Starts below the handle's close button, which floats over the map. */
function PointSheetBackground(): ReactElement {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-0 bottom-0 top-14 rounded-t-sheet border-t border-divider bg-surface"
    />
  )
}

function PointSheetHandle(): ReactElement {
  const { t } = useTranslation()
  const { close } = useBottomSheet()
  return (
    <View className="px-4 pb-2.5">
      <View className="h-14 items-end">
        <IconButton icon={X} label={t('common.close')} onPress={() => close()} />
      </View>
      <View className="mt-2.5 h-1 w-9 self-center rounded-full bg-divider" />
    </View>
  )
}

interface PointSheetProps {
  point: SharedPoint
  maxHeight: number
  onClose: () => void
}

/** Unlike `Sheet`, it leaves the map and the tab bar usable. */
export function PointSheet({ point, maxHeight, onClose }: PointSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <BottomSheet
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={PointSheetBackground}
      handleComponent={PointSheetHandle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={getPointTypeName(t, point)}
          onAccessibilityEscape={onClose}
          className="px-4 pb-4"
        >
          <PointDetails point={point} onRemoved={onClose} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  )
}
