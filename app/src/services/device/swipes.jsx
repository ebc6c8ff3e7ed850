export { GestureRoot, Swipeable } from './gestureHandler.js';

/** A phone's swipes come with the app. */
export function prepareSwipes() {}
