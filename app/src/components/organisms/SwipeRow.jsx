import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../core/theme.js';
import { Swipeable } from '../../services/device/swipes';
import { Icon } from '../atoms/Icon.jsx';

/** A row whose buttons are swipes too. `toLeft` and `toRight` are `{icon, tone, onPress}`. */
export function SwipeRow({ toLeft, toRight, children }) {
  const { tones } = useTheme();
  const row = useRef(null);
  const behind = (action) =>
    action &&
    function Behind() {
      return (
        <View aria-hidden style={[styles.behind, { backgroundColor: tones[action.tone].solid }]}>
          <Icon name={action.icon} color={tones[action.tone].onSolid} size={24} />
        </View>
      );
    };

  function onOpen(direction) {
    row.current.close();
    (direction === 'left' ? toLeft : toRight).onPress();
  }

  return (
    <Swipeable
      ref={row}
      renderLeftActions={behind(toRight)}
      renderRightActions={behind(toLeft)}
      onSwipeableOpen={onOpen}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { width: 88, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
