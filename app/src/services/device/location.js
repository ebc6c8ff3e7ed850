import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { i18n } from '../../core/i18n.js';
import { fixOf } from './fix.js';

const TASK = 'shift-positions';

/** Hands background fixes to `onFixes`. It must be called as the app loads, since a task may start it with no screen. */
export function receiveFixes(onFixes) {
  TaskManager.defineTask(TASK, async ({ data }) => {
    if (data?.locations) await onFixes(data.locations.map(fixOf));
  });
}

/** Asks for "while using", then "always". The first is enough to track; the second keeps it going unseen. */
export async function askForLocation() {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return false;
  await Location.requestBackgroundPermissionsAsync();
  // Without this, Android 13 and later hide the notification that shows tracking is on.
  if (Platform.OS === 'android' && Platform.Version >= 33) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return true;
}

/** Resolves to whether positions will come. They arrive through the task, not through a callback. */
export async function start() {
  const allowed = (await Location.getForegroundPermissionsAsync()).granted;
  if (!allowed || !(await Location.hasServicesEnabledAsync())) return false;
  // Android starts the service only from the front. The app tries again when it gets there.
  if (AppState.currentState !== 'active') return Location.hasStartedLocationUpdatesAsync(TASK);
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: 5000,
    distanceInterval: 10,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('tracking.on'),
      notificationBody: i18n.t('tracking.until'),
    },
  });
  return true;
}

export async function stop() {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}
