import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFirstTab, useWarmReads } from '../hooks/useWorkspace.js';
import { screenHeader } from './ScreenHeader.jsx';
import { TabBar } from './TabBar.jsx';

const Tabs = createBottomTabNavigator();

export function WorkspaceTabs({ workspace: { role, tabs, offline } }) {
  useWarmReads(offline);
  return (
    <Tabs.Navigator
      initialRouteName={useFirstTab(role)}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
      screenOptions={{ header: screenHeader }}
    >
      {tabs.map(({ name, screen, params }) => (
        <Tabs.Screen key={name} name={name} getComponent={screen} initialParams={params} />
      ))}
    </Tabs.Navigator>
  );
}
