import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

/**
 * Reports whether the phone has a network, now and for as long as the app runs.
 * `isInternetReachable` is not used: it is false on a company's private network and true behind a captive portal.
 */
export function watchLink(onLink) {
  const report = ({ isConnected }) => onLink(isConnected !== false);
  const poll = () => getNetworkStateAsync().then(report, () => {});
  addNetworkStateListener(report);
  AppState.addEventListener('change', (state) => state === 'active' && poll());
  return poll();
}
