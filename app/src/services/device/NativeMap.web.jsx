// react-native-maps has no browser build, and importing it would blank the page.

export const mapObstacle = () => 'browser';

export const NativeMap = null;
