import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { DealsScreen } from '../screens/deals/DealsScreen'
import { HealthScreen } from '../screens/health/HealthScreen'
import { CommunityMapScreen } from '../screens/map/CommunityMapScreen'
import { PetsScreen } from '../screens/pets/PetsScreen'
import { WalkScreen } from '../screens/walks/WalkScreen'
import type { TabParams } from './params'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Pets" component={PetsScreen} />
      <Tab.Screen name="Health" component={HealthScreen} />
      <Tab.Screen name="Walk" component={WalkScreen} />
      <Tab.Screen name="Map" component={CommunityMapScreen} />
      <Tab.Screen name="Deals" component={DealsScreen} />
    </Tab.Navigator>
  )
}
