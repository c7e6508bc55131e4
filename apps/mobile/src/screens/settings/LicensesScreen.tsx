import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import licenses from '../../../assets/licenses.json'
import { AppText } from '../../components/ui/AppText'
import { ListRow } from '../../components/ui/ListRow'
import { Screen } from '../../components/ui/Screen'
import { Sheet } from '../../components/ui/Sheet'

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation()
  const [sheet, setSheet] = useState({ isOpen: false, packageIndex: 0 })
  const selectedPackage = licenses.packages[sheet.packageIndex]
  return (
    <Screen title={t('settings.about.licenses')} isScrollable={false}>
      <FlashList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <View className="mx-4 border-b border-divider">
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setSheet({ isOpen: true, packageIndex: index })}
            />
          </View>
        )}
      />
      {selectedPackage && (
        <Sheet
          title={selectedPackage.name}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        >
          <AppText variant="smallStrong">
            {selectedPackage.copyright || selectedPackage.license}
          </AppText>
          <AppText variant="small">{licenses.texts[selectedPackage.textIndex]}</AppText>
        </Sheet>
      )}
    </Screen>
  )
}
