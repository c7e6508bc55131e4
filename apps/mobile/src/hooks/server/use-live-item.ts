import { MAX_CELL_PRECISION } from '@patiyol/shared'
import { useIsFocused } from '@react-navigation/native'
import { useLiveCells } from './use-live-cells'

/** Follows the cell of `item` while the screen is focused. */
export function useLiveItem(item: { geohash: string } | undefined): void {
  const isFocused = useIsFocused()
  useLiveCells(item && isFocused ? [item.geohash.slice(0, MAX_CELL_PRECISION)] : [])
}
