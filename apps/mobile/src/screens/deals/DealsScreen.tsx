import type { DealCategory } from '@patiyol/shared'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CategoryChips } from '../../components/deals/CategoryChips'
import { DealResults } from '../../components/deals/DealResults'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { IconButton } from '../../components/ui/IconButton'
import { Screen } from '../../components/ui/Screen'
import { ScreenScrollView } from '../../components/ui/ScreenScrollView'
import { TextField } from '../../components/ui/TextField'
import { useDealCatalog } from '../../hooks/deals/use-deal-catalog'
import { useSetting, useUpdateSettings } from '../../hooks/settings/use-settings'
import type { TabScreenProps } from '../../navigation/params'

const MAX_QUERY_LENGTH = 100

export function DealsScreen({ navigation }: TabScreenProps<'Deals'>): ReactElement {
  const { t } = useTranslation()
  const catalogQuery = useDealCatalog()
  const city = useSetting('dealCity')
  const { mutate: updateSettings } = useUpdateSettings()
  const [category, setCategory] = useState<DealCategory | null>(null)
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null)
  const query = useDeferredValue(searchText ?? '')
  const isSearchOpen = searchText !== null

  function clearFilters(): void {
    setCategory(null)
    setSearchText(null)
    updateSettings({ dealCity: null })
  }

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Deals')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={t(isSearchOpen ? 'deals.search.close' : 'deals.search.open')}
            onPress={() => setSearchText(isSearchOpen ? null : '')}
          />
          <IconButton
            icon={Bookmark}
            label={t('deals.saved.title')}
            onPress={() => navigation.navigate('SavedDeals')}
          />
        </>
      }
    >
      <View className="gap-3 px-4 pb-1">
        {isSearchOpen && (
          <TextField
            label={t('deals.search.open')}
            placeholder={t('deals.search.placeholder')}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            clearButtonMode="while-editing"
          />
        )}
        <CategoryChips value={category} onChange={setCategory} />
      </View>
      {catalogQuery.data ? (
        <DealResults
          deals={catalogQuery.data}
          catalogQuery={catalogQuery}
          filters={{ category, city, query }}
          onCityChange={dealCity => updateSettings({ dealCity })}
          onClearFilters={clearFilters}
        />
      ) : (
        <ScreenScrollView>
          <ServerQueryContent query={catalogQuery} />
        </ScreenScrollView>
      )}
    </Screen>
  )
}
