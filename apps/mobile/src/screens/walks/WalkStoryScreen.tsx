import { Image } from 'expo-image'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import Share from 'lucide-react-native/icons/share'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../../components/ui/Button'
import { IconButton } from '../../components/ui/IconButton'
import { ListCard } from '../../components/ui/ListCard'
import { QueryContent } from '../../components/ui/QueryContent'
import { Screen } from '../../components/ui/Screen'
import { ToggleRow } from '../../components/ui/ToggleRow'
import { SavedWalkGuard } from '../../components/walks/SavedWalkGuard'
import type { WalkWithRoute } from '../../database/repositories/walks'
import { usePetById } from '../../hooks/pets/use-pet-list'
import { useFileUri } from '../../hooks/use-file-uri'
import { usePlatform } from '../../hooks/use-service-context'
import { useStoryCardQuery } from '../../hooks/walks/use-story-card'
import { useWalkFormatter } from '../../hooks/walks/use-walk-formatter'
import type { StackScreenProps } from '../../navigation/params'
import type { FileLocation } from '../../platform/files'
import { getPhotoLocation, PET_PHOTO_WIDTH_PX } from '../../services/pets/pet-photos'
import { STORY_HEIGHT_PX, STORY_WIDTH_PX } from '../../services/walks/story-card/story-layout'

function StoryPreview({ file, label }: { file: FileLocation; label: string }): ReactElement {
  const uri = useFileUri(file)
  const [scale, setScale] = useState(0)
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / STORY_WIDTH_PX, layout.height / STORY_HEIGHT_PX))
      }
    >
      <View
        className="overflow-hidden rounded-card border border-divider"
        style={{ width: STORY_WIDTH_PX * scale, height: STORY_HEIGHT_PX * scale }}
      >
        {uri && (
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            cachePolicy="none"
            style={{ flex: 1 }}
          />
        )}
      </View>
    </View>
  )
}

function StoryEditor({ walk }: { walk: WalkWithRoute }): ReactElement {
  const { t } = useTranslation()
  const { pickers, sharing } = usePlatform()
  const { formatDistance, formatDuration } = useWalkFormatter()
  const pet = usePetById(walk.petId)
  const [areEndsHidden, setAreEndsHidden] = useState(true)
  const [pickedPhoto, setPickedPhoto] = useState<FileLocation | null>(null)
  const photo = pickedPhoto ?? (pet?.photoPath ? getPhotoLocation(pet.photoPath) : null)
  const petName = pet?.name ?? ''
  const cardQuery = useStoryCardQuery({ walk, petName, photo, areEndsHidden })
  const title = t('walks.story.title')
  const previewLabel = t('walks.story.preview', {
    name: petName,
    distance: formatDistance(walk.distanceM),
    duration: formatDuration(walk.durationS),
  })

  async function choosePhoto(): Promise<void> {
    const [file] = await pickers.pickPhotos({ maxCount: 1, maxWidthPx: PET_PHOTO_WIDTH_PX })
    if (file) setPickedPhoto(file)
  }

  return (
    <Screen
      kind="modal"
      title={title}
      actions={
        <IconButton icon={ImagePlus} label={t('walks.story.choosePhoto')} onPress={choosePhoto} />
      }
      footer={
        <Button
          icon={Share}
          label={t('common.share')}
          isDisabled={!cardQuery.data}
          onPress={() =>
            cardQuery.data && sharing.shareFile(cardQuery.data, { mimeType: 'image/jpeg', title })
          }
        />
      }
    >
      <ListCard>
        <ToggleRow
          title={t('walks.story.hideEnds')}
          subtitle={t('walks.story.hideEndsHint')}
          isChecked={areEndsHidden}
          onChange={setAreEndsHidden}
        />
      </ListCard>
      <View className="min-h-64 grow">
        <QueryContent query={cardQuery}>
          {file => <StoryPreview file={file} label={previewLabel} />}
        </QueryContent>
      </View>
    </Screen>
  )
}

export function WalkStoryScreen({ route }: StackScreenProps<'WalkStory'>): ReactElement {
  return (
    <SavedWalkGuard walkId={route.params.walkId}>
      {walk => <StoryEditor walk={walk} />}
    </SavedWalkGuard>
  )
}
