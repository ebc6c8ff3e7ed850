import * as LocalAuthentication from 'expo-local-authentication';

export async function hasBiometrics() {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

/** Whether the phone's owner is there. The phone's passcode is accepted too, as after a lockout. */
export async function confirmOwner(promptMessage) {
  return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
}
