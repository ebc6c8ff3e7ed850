import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { usePrepared } from '../hooks/usePrepared.js';
import { useFirstTab, useWarmReads } from '../hooks/useWorkspace.js';
import { prepareSwipes } from '../services/device/swipes';
import { layout } from '../styles/layout.js';
import { screenHeader } from './ScreenHeader.jsx';
import { TabBar } from './TabBar.jsx';

const Tabs = createBottomTabNavigator();
const PREPARATIONS = [prepareSwipes];

export function WorkspaceTabs({ workspace: { role, tabs, offline } }) {
  useWarmReads(offline);
  usePrepared(PREPARATIONS);
  return (
    <Tabs.Navigator
      initialRouteName={useFirstTab(role)}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
      screenLayout={({ children }) => <View style={layout.apart}>{children}</View>}
      screenOptions={{ header: screenHeader }}
    >
      {tabs.map(({ name, screen, params }) => (
        <Tabs.Screen key={name} name={name} getComponent={screen} initialParams={params} />
      ))}
    </Tabs.Navigator>
  );
}
