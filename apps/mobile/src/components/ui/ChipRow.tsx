import type { ReactElement, Ref } from 'react'
import { ScrollView, type ScrollViewProps } from 'react-native'

/** Scrolls to the screen's edges from inside a parent with 16 pt of horizontal padding. */
export function ChipRow(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4"
      {...props}
    />
  )
}
