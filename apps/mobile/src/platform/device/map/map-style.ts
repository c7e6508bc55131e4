import { useEffect, useState } from 'react'
import type { ViewStyle } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import type { MapCircle } from '../../map-view'
import { isForeground } from '../system'

export const MARKER_SIZE = 44
export const POLYLINE_WIDTH = 5
export const MARKER_STYLE: ViewStyle = {
  width: MARKER_SIZE,
  height: MARKER_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
}

const PULSE_FRAME_COUNT = 20
const PULSE_FRAME_DURATION_MS = 80

/** A pulse steps through React state, because a map overlay takes no animated props. */
export function useCircleStyle({ radiusM, color, isPulsing }: MapCircle): {
  radiusM: number
  fillColor: string
} {
  const isAnimated = !useReducedMotion() && isPulsing
  const [frameIndex, setFrameIndex] = useState(0)
  useEffect(() => {
    if (!isAnimated) return undefined
    const timer = setInterval(() => {
      if (isForeground()) setFrameIndex(index => (index + 1) % PULSE_FRAME_COUNT)
    }, PULSE_FRAME_DURATION_MS)
    return () => clearInterval(timer)
  }, [isAnimated])

  const progress = frameIndex / (PULSE_FRAME_COUNT - 1)
  const opacity = isAnimated ? 0.4 - 0.36 * progress : 0.16
  const alpha = Math.round(opacity * 255).toString(16)
  return {
    radiusM: isAnimated ? radiusM * (0.3 + 0.7 * progress) : radiusM,
    fillColor: `${color}${alpha.padStart(2, '0')}`,
  }
}
