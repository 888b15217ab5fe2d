import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import TabBar from './TabBar';
import { TABS } from '../data/routes';
import AboutScreen from '../screens/about/AboutScreen';
import RecordsScreen from '../screens/records/RecordsScreen';
import EmotionPickScreen from '../screens/session/EmotionPickScreen';
import StatsScreen from '../screens/stats/StatsScreen';

// Phones have this on already. Without it, a browser leaves hidden tabs in the page's tab order.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator();

// No freezeOnBlur: with two tabs frozen, React can retry and commit without end.
const OPTIONS = { headerShown: false };
const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name={TABS.POFU}
        component={EmotionPickScreen}
        options={{ title: 'Pofu', icon: 'face-slightly-smiling' }}
      />
      <Tab.Screen
        name={TABS.RECORDS}
        component={RecordsScreen}
        options={{ title: 'Records', icon: 'notebook-text' }}
      />
      <Tab.Screen
        name={TABS.STATS}
        component={StatsScreen}
        options={{ title: 'Stats', icon: 'chart-column' }}
      />
      <Tab.Screen
        name={TABS.ABOUT}
        component={AboutScreen}
        options={{ title: 'About', icon: 'info' }}
      />
    </Tab.Navigator>
  );
}
