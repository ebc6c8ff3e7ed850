import { fixOf } from './fix.js';

// A browser has no background task: it tracks while the page is open.
let watch = null;

export function receiveFixes() {}

export function askForLocation() {
  return new Promise((resolve) => {
    const onError = (error) => resolve(error.code !== error.PERMISSION_DENIED);
    navigator.geolocation.getCurrentPosition(() => resolve(true), onError, {
      timeout: 3000,
      maximumAge: Infinity,
    });
  });
}

export async function start(onFixes) {
  await stop();
  if ((await navigator.permissions.query({ name: 'geolocation' })).state === 'denied') return false;
  watch = navigator.geolocation.watchPosition((position) => onFixes([fixOf(position)]), null, {
    enableHighAccuracy: true,
  });
  return true;
}

export async function stop() {
  if (watch !== null) navigator.geolocation.clearWatch(watch);
  watch = null;
}
