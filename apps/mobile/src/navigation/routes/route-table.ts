import type { ComponentType } from 'react'
import type { StackParams, StackScreenProps } from '../params'

export type RouteTable<Params> = {
  [Name in keyof Params & keyof StackParams]: {
    component: ComponentType<StackScreenProps<Name>>
    /** Deep-link pattern after `patiyol://`. */
    path?: string
    /** Slides up from the bottom. */
    isModal?: boolean
  }
}
