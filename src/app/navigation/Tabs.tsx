import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { LearnScreen } from '../../screens/learn/LearnScreen';
import { MedicationsScreen } from '../../screens/medications/MedicationsScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';
import type { TabParamList } from '../../shared/navigation/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Medications" component={MedicationsScreen} />
    <Tab.Screen name="Insights" component={InsightsScreen} />
    <Tab.Screen name="Learn" component={LearnScreen} />
    <Tab.Screen name="Profile" component={ProfileScreen} />
  </Tab.Navigator>
);
