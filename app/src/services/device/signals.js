import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Platform, Vibration } from 'react-native';
import expired from '../../../assets/sounds/expired.wav';
import unknown from '../../../assets/sounds/unknown.wav';
import unverified from '../../../assets/sounds/unverified.wav';
import used from '../../../assets/sounds/used.wav';
import valid from '../../../assets/sounds/valid.wav';

const { Success, Warning, Error: Refused } = Haptics.NotificationFeedbackType;

// A buzz is [on, off, on…] in milliseconds. iOS has no such patterns, and takes the haptic.
const SIGNALS = {
  valid: { sound: valid, buzz: [60], haptic: Success },
  used: { sound: used, buzz: [110, 90, 110], haptic: Warning },
  expired: { sound: expired, buzz: [500], haptic: Refused },
  unknown: { sound: unknown, buzz: [200, 70, 200, 70, 200], haptic: Refused },
  unverified: { sound: unverified, buzz: [60, 160, 260], haptic: Warning },
};

const players = new Map();

function load(name) {
  const player = createAudioPlayer(SIGNALS[name].sound);
  players.set(name, player);
  // A browser fetches the sound, and never tries again by itself.
  player.addListener('playbackStatusUpdate', ({ error }) => error && players.delete(name) && player.remove());
}

/** Loads the sounds that are missing, so that a verdict does not wait for its own. */
export function prepareSignals() {
  if (players.size === 0)
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(() => {});
  for (const name of Object.keys(SIGNALS)) if (!players.has(name)) load(name);
}

/** Tells a verdict to the ear, the hand and the screen reader. The screen has already told it to the eye. */
export function signal(name, words) {
  prepareSignals();
  const { buzz, haptic } = SIGNALS[name];
  const player = players.get(name);
  player
    .seekTo(0)
    .then(() => player.play())
    .catch(() => {});
  if (Platform.OS === 'ios') Haptics.notificationAsync(haptic).catch(() => {});
  else Vibration.vibrate(Platform.OS === 'android' ? [0, ...buzz] : buzz);
  AccessibilityInfo.announceForAccessibility(words);
}
