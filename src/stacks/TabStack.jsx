import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {AppsScreen} from '../screens/apps/AppsScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {LogScreen} from '../screens/log/LogScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {FloatingTabBar} from './components/FloatingTabBar';

const Tabs = createBottomTabNavigator();
const renderTabBar = props => <FloatingTabBar {...props} />;

export function TabStack() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Apps" component={AppsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
