import { createDrawerNavigator } from '@react-navigation/drawer';
import { usePreference } from '../hooks/usePreference.js';
import { useUser } from '../hooks/useWork.js';
import { TicketWatch } from '../screens/App/Conductor/TicketWatch.jsx';
import { BiometricOffer } from '../screens/Auth/BiometricOffer.jsx';
import { SwitcherScreen } from '../screens/Auth/SwitcherScreen.jsx';
import { screenHeader } from './ScreenHeader.jsx';
import { SideMenu } from './SideMenu.jsx';
import { workspacesOf } from './workspaces.js';
import { WorkspaceTabs } from './WorkspaceTabs.jsx';

const Drawer = createDrawerNavigator();

/** The user's workspaces. It opens on the last one used, on the only one, or else on the switcher. */
export function WorkspaceDrawer() {
  const user = useUser();
  const [last, remember] = usePreference('workspace');
  const workspaces = workspacesOf(user);
  const first = workspaces.length === 1 ? workspaces[0] : workspaces.find(({ role }) => role === last);

  return (
    <>
      {user.roles.includes('conductor') ? <TicketWatch /> : null}
      <BiometricOffer />
      <Drawer.Navigator
        initialRouteName={first?.role ?? 'Switcher'}
        backBehavior="none"
        drawerContent={(props) => <SideMenu workspaces={workspaces} {...props} />}
        // A swipe from the edge would open the menu by accident on a moving bus.
        screenOptions={{ headerShown: false, drawerType: 'front', swipeEnabled: false }}
      >
        {workspaces.length > 1 ? (
          <Drawer.Screen name="Switcher" options={{ headerShown: true, header: screenHeader }}>
            {({ navigation }) => <SwitcherScreen workspaces={workspaces} onOpen={navigation.navigate} />}
          </Drawer.Screen>
        ) : null}
        {workspaces.map((workspace) => (
          <Drawer.Screen
            key={workspace.role}
            name={workspace.role}
            listeners={{ focus: () => remember(workspace.role) }}
          >
            {() => <WorkspaceTabs workspace={workspace} />}
          </Drawer.Screen>
        ))}
      </Drawer.Navigator>
    </>
  );
}
