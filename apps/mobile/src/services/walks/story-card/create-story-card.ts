import { hideRouteEnds, toWallClockTime } from '@patiyol/shared'
import type { WalkWithRoute } from '../../../database/repositories/walks'
import { createFormatter } from '../../../i18n/formatter'
import { formatKilometres, formatStopwatch, formatWalkTitle } from '../../../i18n/walk-format'
import type { FileLocation } from '../../../platform/files'
import { FONT_ASSETS } from '../../../theme/typography'
import { memoizeByContext, type ServiceContext } from '../../context'
import { recordError } from '../../crash-reports'

const STORY_DIRECTORY = 'stories'

export interface StoryCardInput {
  walk: WalkWithRoute
  petName: string
  photo: FileLocation | null
  areEndsHidden: boolean
}

/** Once per launch, so that a card which another app is still reading stays in place. */
const removeOldCards = memoizeByContext(({ platform }) =>
  platform.files
    .removePath({ root: 'cache', path: STORY_DIRECTORY })
    .catch((error: unknown) => recordError(platform, error))
)

/** Each card has a directory of its own, because image views cache by URI. */
export async function createStoryCard(
  context: ServiceContext,
  { walk, petName, photo, areEndsHidden }: StoryCardInput
): Promise<FileLocation> {
  const { platform, i18n } = context
  const { files, graphics } = platform
  const [bold, semiBold, fallback, photoUri] = await Promise.all([
    graphics.loadAssetBytes(FONT_ASSETS.Inter_700Bold),
    graphics.loadAssetBytes(FONT_ASSETS.Inter_600SemiBold),
    graphics.fallbackFontAsset ? graphics.loadAssetBytes(graphics.fallbackFontAsset) : null,
    photo && files.getUri(photo),
    graphics.loadSkia(),
    removeOldCards(context),
  ])
  const { renderStoryCard } = await import('./story-renderer')

  const formatter = createFormatter(i18n)
  const startTime = toWallClockTime(walk.startedAt, platform.clock.getTimeZone())
  const date = startTime.slice(0, 10)
  const bytes = renderStoryCard({
    brandName: i18n.t('common.appName'),
    petName,
    caption: `${formatWalkTitle(i18n.t, startTime)} · ${formatter.formatDate(date, 'long')}`,
    stats: [
      {
        label: i18n.t('walks.stats.distance'),
        value: formatKilometres(formatter, walk.distanceM),
        unit: 'km',
      },
      { label: i18n.t('walks.stats.time'), value: formatStopwatch(walk.durationS) },
    ],
    routeLines: areEndsHidden ? hideRouteEnds(walk.route) : walk.route,
    photo: photo && photoUri ? await files.readBytes(photo) : null,
    fonts: { bold, semiBold, fallback },
  })
  const path = `${STORY_DIRECTORY}/${platform.createUuid()}/patiyol-${date}.jpg`
  await files.writeFile({ root: 'cache', path }, bytes)
  return { root: 'cache', path }
}
