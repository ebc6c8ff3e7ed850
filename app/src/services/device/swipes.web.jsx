import { useState } from 'react';
import { StyleSheet } from 'react-native';

// In a browser only swipes use the gesture and animation libraries, which are a third of the app's code. So the app
// opens without them, and each row brings its own root.
export { View as GestureRoot } from 'react-native';

let loaded = null;

/** Fetches the libraries while there is a network, so that swipes work without one. */
export function prepareSwipes() {
  import('./gestureHandler.js').then((library) => (loaded = library)).catch(() => {});
}

/** A row drawn before the libraries came stays without swipes, as drawing it anew could lose a tap. */
export function Swipeable(props) {
  const [library] = useState(loaded);
  if (!library) return props.children;
  return (
    <library.GestureRoot style={styles.row}>
      <library.Swipeable {...props} />
    </library.GestureRoot>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0 } });
