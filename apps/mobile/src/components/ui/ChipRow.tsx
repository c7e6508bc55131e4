import type { PropsWithChildren, ReactElement } from 'react'
import { ScrollView } from 'react-native'

/** Scrolls to the screen's edges from inside a parent with 16 pt of horizontal padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  )
}
