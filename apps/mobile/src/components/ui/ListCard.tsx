import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { View } from 'react-native'

/** A card of rows, with a divider between direct children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="rounded-card border border-divider bg-surface px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-divider" />}
            {row}
          </Fragment>
        ))}
    </View>
  )
}
