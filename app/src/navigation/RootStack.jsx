import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { navigationTheme } from '../core/theme.js';
import { useCompany } from '../hooks/useFormat.js';
import { useUser } from '../hooks/useWork.js';
import { SyncScreen } from '../screens/App/Sync/SyncScreen.jsx';
import { ConnectScreen } from '../screens/Auth/ConnectScreen.jsx';
import { SignInScreen } from '../screens/Auth/SignInScreen.jsx';
import { screenHeader } from './ScreenHeader.jsx';
import { WorkspaceDrawer } from './WorkspaceDrawer.jsx';
import { workspacesOf } from './workspaces.js';

// A browser otherwise keeps hidden tabs in the page, where the keyboard can still reach them.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const TITLE = { formatter: () => 'Fleet Ticketing' };

export function RootStack() {
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [company, user] = [useCompany(), useUser()];
  if (!user) return company ? <SignInScreen company={company} /> : <ConnectScreen />;

  const details = [
    { name: 'Sync', screen: () => SyncScreen },
    ...workspacesOf(user).flatMap((workspace) => workspace.details),
  ];
  return (
    <NavigationContainer theme={navigationTheme(DefaultTheme, theme)} documentTitle={TITLE}>
      <Stack.Navigator screenOptions={{ header: screenHeader }}>
        <Stack.Screen name="Workspaces" component={WorkspaceDrawer} options={{ headerShown: false }} />
        {details.map(({ name, screen }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={screen}
            options={{ contentStyle: { paddingBottom: bottom } }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
