import ImageDown from 'lucide-react-native/icons/image-down'
import Printer from 'lucide-react-native/icons/printer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { OfflineBanner } from '../../components/server/OfflineBanner'
import { ServerQueryContent } from '../../components/server/ServerQueryContent'
import { NoTagState } from '../../components/tags/NoTagState'
import { TagActions } from '../../components/tags/TagActions'
import { TagCard } from '../../components/tags/TagCard'
import { TagWarnings } from '../../components/tags/TagWarnings'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { useOwnTags } from '../../hooks/tags/use-tags'
import { useServiceContext } from '../../hooks/use-service-context'
import type { StackScreenProps } from '../../navigation/params'
import { printTag, shareTagImage } from '../../services/tags/export-tag'

export function PetTagScreen({ route }: StackScreenProps<'PetTag'>): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const { petId } = route.params
  const pet = usePetById(petId)
  const query = useOwnTags()
  const tag = query.data?.find(item => item.petId === petId)
  // A guest is asked to sign in only when saving the form.
  const isGuestWithoutTag = query.errorCode === 'sign_in_required' && pet?.tagId === null

  return (
    <Screen
      title={t('tags.title')}
      footer={
        tag && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              className="grow"
              variant="outline"
              icon={ImageDown}
              label={t('tags.saveImage')}
              onPress={() => shareTagImage(context, tag)}
            />
            <Button
              className="grow"
              icon={Printer}
              label={t('tags.print')}
              onPress={() => printTag(context, tag)}
            />
          </View>
        )
      }
    >
      <ServerQueryContent
        query={isGuestWithoutTag ? { ...query, data: [] } : query}
        signInMessage={t('tags.signInMessage')}
      >
        {() =>
          tag ? (
            <>
              <OfflineBanner query={query} />
              <TagWarnings tag={tag} />
              <TagCard tag={tag} />
              <TagActions tag={tag} />
            </>
          ) : (
            <NoTagState petId={petId} />
          )
        }
      </ServerQueryContent>
    </Screen>
  )
}
