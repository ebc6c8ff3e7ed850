// A browser offers no biometrics to this app.

export const hasBiometrics = async () => false;

export const confirmOwner = async () => false;
