import { useState } from 'react'

export interface SheetSelection<Item> {
  /** Stays set while the sheet animates out. */
  item: Item | null
  isOpen: boolean
  /** A React key that resets the sheet's content on each opening. */
  openCount: number
  openSheet: (item: Item) => void
  closeSheet: () => void
}

export function useSheetSelection<Item>(): SheetSelection<Item> {
  const [state, setState] = useState({ item: null as Item | null, isOpen: false, openCount: 0 })
  return {
    ...state,
    openSheet: item => setState({ item, isOpen: true, openCount: state.openCount + 1 }),
    closeSheet: () => setState(current => ({ ...current, isOpen: false })),
  }
}
