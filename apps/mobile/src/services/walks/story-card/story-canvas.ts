import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkParagraph,
  type SkSurface,
} from '@shopify/react-native-skia'
import { STORY_HEIGHT_PX, STORY_WIDTH_PX, type StoryContent } from './story-layout'

interface TextSpan {
  text: string
  font: 'bold' | 'semiBold'
  size: number
  color: string
}

export interface StoryCanvas {
  surface: SkSurface
  canvas: SkCanvas
  createFill(color: string, opacity?: number): SkPaint
  createStroke(color: string, width: number, opacity?: number): SkPaint
  /** A vertical gradient whose last colour continues below `endY`. */
  createGradient(
    stops: { color: string; opacity?: number }[],
    startY: number,
    endY: number
  ): SkPaint
  /** Shrinks the text to fit one line. At the smallest size it wraps, up to `maxLineCount` lines. */
  layOutText(spans: TextSpan[], width: number, maxLineCount?: number): SkParagraph
  registerResource<Resource extends { dispose(): void }>(resource: Resource): Resource
  /** Frees the native memory, which the garbage collector does not account for. */
  dispose(): void
}

const TEXT_SCALES = [1, 0.85, 0.72]
const MIN_TEXT_SCALE = 0.6

export function createStoryCanvas(fonts: StoryContent['fonts']): StoryCanvas {
  const resources: { dispose(): void }[] = []
  const registerResource: StoryCanvas['registerResource'] = resource => {
    resources.push(resource)
    return resource
  }

  const surface = Skia.Surface.Make(STORY_WIDTH_PX, STORY_HEIGHT_PX)
  if (!surface) throw new Error(`cannot allocate a ${STORY_WIDTH_PX} × ${STORY_HEIGHT_PX} surface`)
  registerResource(surface)
  const fontProvider = registerResource(Skia.TypefaceFontProvider.Make())
  for (const [familyName, bytes] of Object.entries(fonts)) {
    if (!bytes) continue
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes))
    if (!typeface) throw new Error(`cannot decode the font ${familyName}`)
    fontProvider.registerFont(typeface, familyName)
  }

  function createFill(color: string, opacity = 1): SkPaint {
    const paint = registerResource(Skia.Paint())
    paint.setColor(Skia.Color(color))
    paint.setAlphaf(opacity)
    return paint
  }

  function createParagraph(
    spans: TextSpan[],
    width: number,
    scale: number,
    maxLines: number
  ): SkParagraph {
    const builder = Skia.ParagraphBuilder.Make({ maxLines, ellipsis: '…' }, fontProvider)
    for (const { text, font, size, color } of spans) {
      builder.pushStyle({
        fontFamilies: [font, 'fallback'],
        fontSize: size * scale,
        color: Skia.Color(color),
      })
      builder.addText(text).pop()
    }
    const paragraph = registerResource(builder.build())
    paragraph.layout(width)
    return paragraph
  }

  return {
    surface,
    canvas: surface.getCanvas(),
    registerResource,
    createFill,
    createStroke(color, width, opacity) {
      const paint = createFill(color, opacity)
      paint.setStyle(PaintStyle.Stroke)
      paint.setStrokeWidth(width)
      paint.setStrokeCap(StrokeCap.Round)
      paint.setStrokeJoin(StrokeJoin.Round)
      return paint
    },
    createGradient(stops, startY, endY) {
      const paint = registerResource(Skia.Paint())
      const shader = Skia.Shader.MakeLinearGradient(
        { x: 0, y: startY },
        { x: 0, y: endY },
        stops.map(({ color, opacity }) => createFill(color, opacity).getColor()),
        null,
        TileMode.Clamp
      )
      paint.setShader(registerResource(shader))
      return paint
    },
    layOutText(spans, width, maxLineCount = 1) {
      for (const scale of TEXT_SCALES) {
        const paragraph = createParagraph(spans, width, scale, 2)
        if (paragraph.getLineMetrics().length <= 1) return paragraph
      }
      return createParagraph(spans, width, MIN_TEXT_SCALE, maxLineCount)
    },
    dispose: () => resources.reverse().forEach(resource => resource.dispose()),
  }
}
