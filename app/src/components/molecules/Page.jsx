import { ScrollView, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { Footer } from './Footer.jsx';
import { ReadState } from './ReadState.jsx';

/** A screen that scrolls, under the state of its `read`, with its main action in reach at the foot. */
export function Page({ read, footer, children }) {
  return (
    <View style={layout.fill}>
      <ScrollView contentContainerStyle={layout.column} keyboardShouldPersistTaps="handled">
        {read ? <ReadState read={read} /> : null}
        {children}
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}
