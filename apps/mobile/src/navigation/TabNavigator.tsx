import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { ActiveWalkBar } from '../components/walks/ActiveWalkBar'
import { useWalkRecovery } from '../hooks/walks/use-active-walk'
import { DealsScreen } from '../screens/deals/DealsScreen'
import { HealthScreen } from '../screens/health/HealthScreen'
import { CommunityMapScreen } from '../screens/map/CommunityMapScreen'
import { PetsScreen } from '../screens/pets/PetsScreen'
import { WalkScreen } from '../screens/walks/WalkScreen'
import type { TabParams } from './params'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParams>()

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <ActiveWalkBar />
      <TabBar {...props} />
    </>
  )
}

export function TabNavigator(): ReactElement {
  useWalkRecovery()
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Pets" component={PetsScreen} />
      <Tab.Screen name="Health" component={HealthScreen} />
      <Tab.Screen name="Walk" component={WalkScreen} />
      <Tab.Screen name="Map" component={CommunityMapScreen} />
      <Tab.Screen name="Deals" component={DealsScreen} />
    </Tab.Navigator>
  )
}
