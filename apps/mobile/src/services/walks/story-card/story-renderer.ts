import { simplifyLine } from '@patiyol/shared'
import { FilterMode, ImageFormat, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia'
import { PALETTES } from '../../../theme/colors'
import { createStoryCanvas, type StoryCanvas } from './story-canvas'
import { fitRouteToBox, STORY_WIDTH_PX, type Box, type StoryContent } from './story-layout'

const { light, oled } = PALETTES
const JPEG_QUALITY = 95
const MARGIN = 88
const CONTENT_WIDTH = STORY_WIDTH_PX - 2 * MARGIN
const PHOTO_HEIGHT = 1400
/** Story viewers put their own controls over the top and bottom edges. */
const BRAND_TOP = 190
/** Detail finer than the line's width reads as a ragged edge. */
const ROUTE_TOLERANCE = 4
const ROUTE_CORNER_RADIUS = 20

/** The Patiyol mark, a paw with a road, in a 100 × 100 box centred on the origin. */
const PAW_PAD_PATH =
  'M0-9C17-9 19 5 28 14 33 19 37 24 37 31 37 45 24 51 12 47 15 38 19 30 15 24 11 17 1 11 0 6 0 3 2 1 6-1-2 0-8 3-7 9-6 14 0 17-1 22-3 29-14 35-18 48-29 49-37 42-37 31-37 24-33 19-28 14-19 5-17-9 0-9Z'
const PAW_TOES = [
  { x: -39, y: -7, rotation: -26 },
  { x: -15, y: -33, rotation: -10 },
  { x: 15, y: -33, rotation: 10 },
  { x: 39, y: -7, rotation: 26 },
]
const BACKDROP_PAWS = [
  { x: 60, y: 1130, rotation: 42 },
  { x: 290, y: 1060, rotation: 50 },
  { x: 340, y: 820, rotation: 44 },
  { x: 580, y: 770, rotation: 50 },
  { x: 630, y: 530, rotation: 40 },
  { x: 860, y: 460, rotation: 42 },
  { x: 870, y: 220, rotation: 30 },
  { x: 1070, y: 100, rotation: 34 },
]

interface PawStyle {
  x: number
  y: number
  size: number
  rotation: number
  color: string
  opacity?: number
}

interface TextColors {
  primary: string
  secondary: string
}

function drawPaw(story: StoryCanvas, { x, y, size, rotation, color, opacity }: PawStyle): void {
  const { canvas } = story
  const paint = story.createFill(color, opacity)
  const pad = Skia.Path.MakeFromSVGString(PAW_PAD_PATH)
  canvas.save()
  canvas.translate(x, y)
  canvas.rotate(rotation, 0, 0)
  canvas.scale(size / 100, size / 100)
  if (pad) canvas.drawPath(story.registerResource(pad), paint)
  for (const toe of PAW_TOES) {
    canvas.save()
    canvas.rotate(toe.rotation, toe.x, toe.y)
    canvas.drawOval({ x: toe.x - 11, y: toe.y - 15, width: 22, height: 30 }, paint)
    canvas.restore()
  }
  canvas.restore()
}

function drawBrand(story: StoryCanvas, brandName: string): void {
  const { canvas } = story
  const radius = 46
  const center = { x: MARGIN + radius, y: BRAND_TOP + radius }
  const text = story.layOutText(
    [{ text: brandName, font: 'bold', size: 44, color: light['on-primary'] }],
    CONTENT_WIDTH
  )
  const rect = { x: MARGIN, y: BRAND_TOP, width: text.getLongestLine() + 132, height: 2 * radius }
  canvas.drawRRect(Skia.RRectXY(rect, radius, radius), story.createFill(light.background))
  canvas.drawCircle(center.x, center.y, 35, story.createFill(light.primary))
  drawPaw(story, { ...center, size: 48, rotation: 0, color: light.background })
  text.paint(canvas, MARGIN + 98, center.y - text.getHeight() / 2)
}

function drawRoute(
  story: StoryCanvas,
  { routeLines }: StoryContent,
  box: Box,
  strokes: { color: string; width: number }[]
): void {
  const lines = fitRouteToBox(routeLines, box).map(line => simplifyLine(line, ROUTE_TOLERANCE))
  const paths = lines.map(line => story.registerResource(Skia.Path.Polygon(line, false)))
  const ends = [lines[0]?.[0], lines.at(-1)?.at(-1)].filter(point => point !== undefined)
  for (const { color, width } of strokes) {
    const paint = story.createStroke(color, width)
    paint.setPathEffect(Skia.PathEffect.MakeCorner(ROUTE_CORNER_RADIUS))
    for (const path of paths) story.canvas.drawPath(path, paint)
    for (const { x, y } of ends)
      story.canvas.drawCircle(x, y, width / 2 + 10, story.createFill(color))
  }
}

/** A long name grows upwards from the caption. */
function drawTitle(
  story: StoryCanvas,
  content: StoryContent,
  captionY: number,
  colors: TextColors
): void {
  const name = story.layOutText(
    [{ text: content.petName, font: 'bold', size: 116, color: colors.primary }],
    CONTENT_WIDTH,
    2
  )
  name.paint(story.canvas, MARGIN, captionY - name.getHeight() - 4)
  story
    .layOutText(
      [{ text: content.caption, font: 'semiBold', size: 40, color: colors.secondary }],
      CONTENT_WIDTH
    )
    .paint(story.canvas, MARGIN, captionY)
}

function drawStat(
  story: StoryCanvas,
  { label, value, unit }: StoryContent['stats'][number],
  { x, y, width }: Omit<Box, 'height'>,
  colors: TextColors
): void {
  story
    .layOutText([{ text: label, font: 'semiBold', size: 34, color: colors.secondary }], width)
    .paint(story.canvas, x, y)
  const style = { font: 'bold', color: colors.primary } as const
  const unitSpans = unit ? [{ ...style, text: ` ${unit}`, size: 48 }] : []
  story
    .layOutText([{ ...style, text: value, size: 112 }, ...unitSpans], width)
    .paint(story.canvas, x, y + 34)
}

function drawPhotoCard(story: StoryCanvas, content: StoryContent, photo: SkImage): void {
  const { canvas } = story
  const scale = Math.max(STORY_WIDTH_PX / photo.width(), PHOTO_HEIGHT / photo.height())
  const [width, height] = [STORY_WIDTH_PX / scale, PHOTO_HEIGHT / scale]
  canvas.drawImageRectOptions(
    photo,
    { x: (photo.width() - width) / 2, y: (photo.height() - height) / 2, width, height },
    { x: 0, y: 0, width: STORY_WIDTH_PX, height: PHOTO_HEIGHT },
    FilterMode.Linear,
    MipmapMode.Linear
  )
  const scrimStops = [0, 0.2, 0.6, 0.88, 1].map(opacity => ({
    color: light['on-primary'],
    opacity,
  }))
  canvas.drawPaint(story.createGradient(scrimStops, 840, PHOTO_HEIGHT))

  const colors = { primary: light.background, secondary: oled['primary-text'] }
  drawTitle(story, content, 1270, { ...colors, secondary: light['primary-tint'] })
  content.stats.forEach((stat, index) =>
    drawStat(story, stat, { x: MARGIN, y: 1384 + index * 196, width: 460 }, colors)
  )
  drawRoute(story, content, { x: 596, y: 1396, width: 384, height: 330 }, [
    { color: light.primary, width: 14 },
  ])
}

function drawRouteCard(story: StoryCanvas, content: StoryContent): void {
  const { canvas } = story
  canvas.drawPaint(story.createFill(light.primary))
  for (const paw of BACKDROP_PAWS) {
    drawPaw(story, { ...paw, size: 150, color: light.background, opacity: 0.16 })
  }
  drawRoute(story, content, { x: 150, y: 400, width: 780, height: 700 }, [
    { color: light['on-primary'], width: 38 },
    { color: light.background, width: 20 },
  ])
  const panel = { x: 0, y: 1220, width: STORY_WIDTH_PX, height: 800 }
  canvas.drawRRect(Skia.RRectXY(panel, 80, 80), story.createFill(light.background))

  const colors = { primary: light['on-primary'], secondary: light['primary-text'] }
  drawTitle(story, content, 1452, { ...colors, secondary: light['on-surface-variant'] })
  content.stats.forEach((stat, index) =>
    drawStat(story, stat, { x: MARGIN + index * 470, y: 1572, width: 450 }, colors)
  )
}

/** Returns a JPEG. Import this module only after `graphics.loadSkia()`. */
export function renderStoryCard(content: StoryContent): Uint8Array {
  const story = createStoryCanvas(content.fonts)
  try {
    const photo =
      content.photo && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(content.photo))
    if (photo) drawPhotoCard(story, content, story.registerResource(photo))
    else drawRouteCard(story, content)
    drawBrand(story, content.brandName)
    story.surface.flush()
    const image = story.registerResource(story.surface.makeImageSnapshot())
    return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
  } finally {
    story.dispose()
  }
}
