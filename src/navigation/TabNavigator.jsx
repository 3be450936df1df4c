import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { GarageStack } from './stacks/GarageStack';
import { GuideStack } from './stacks/GuideStack';
import { HomeStack } from './stacks/HomeStack';
import { MoreStack } from './stacks/MoreStack';
import { ToolsStack } from './stacks/ToolsStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="HomeTab"
        component={HomeStack}
        options={{ title: 'Home', icon: 'home-variant' }}
      />
      <Tab.Screen
        name="GuideTab"
        component={GuideStack}
        options={{ title: 'Guide', icon: 'book-open-page-variant' }}
      />
      <Tab.Screen
        name="ToolsTab"
        component={ToolsStack}
        options={{ title: 'Tools', icon: 'calculator-variant' }}
      />
      <Tab.Screen
        name="GarageTab"
        component={GarageStack}
        options={{ title: 'Garage', icon: 'garage-variant' }}
      />
      <Tab.Screen
        name="MoreTab"
        component={MoreStack}
        options={{ title: 'More', icon: 'dots-horizontal' }}
      />
    </Tab.Navigator>
  );
}
