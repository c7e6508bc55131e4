import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { AccountParams } from './account'
import type { CommunityParams } from './community'
import type { DealsParams } from './deals'
import type { MapParams, MapTabParams } from './map'
import type { PetsParams } from './pets'
import type { RemindersParams } from './reminders'
import type { SettingsParams } from './settings'
import type { VaccinesParams } from './vaccines'
import type { WalksParams } from './walks'

/** React Navigation needs an implicit index signature, which a mapped type has and an interface lacks. */
type ParamList<Params> = { [Name in keyof Params]: Params[Name] }

export type TabParams = ParamList<{
  Pets: undefined
  Health: { section?: 'vaccines' | 'reminders' | 'history' } | undefined
  Walk: undefined
  Map: MapTabParams
  Deals: undefined
}>

export type FeatureParams = AccountParams &
  CommunityParams &
  DealsParams &
  MapParams &
  PetsParams &
  RemindersParams &
  SettingsParams &
  VaccinesParams &
  WalksParams

export type StackParams = ParamList<
  FeatureParams & { Onboarding: undefined; Tabs: NavigatorScreenParams<TabParams> | undefined }
>

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
