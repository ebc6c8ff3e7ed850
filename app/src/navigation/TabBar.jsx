import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '../components/atoms/Icon.jsx';
import { Tappable } from '../components/atoms/Tappable.jsx';
import { Words } from '../components/atoms/Words.jsx';

// VoiceOver does not announce the tab role as something to activate.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Labelled tabs that share the width by their labels' length, so that five fit a small phone uncut. */
export function TabBar({ tabs, state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors, brand } = useTheme();
  const look = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, look]}>
      {tabs.map(({ name, icon }, index) => {
        const active = index === state.index;
        const ink = active ? colors.primary : colors.onSurfaceVariant;
        return (
          <Tappable
            key={name}
            role={ROLE}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, { borderColor: active ? brand.gold : colors.surface }]}
          >
            <Icon name={icon} color={ink} size={22} />
            <Words
              bold={active}
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(`titles.${name}`)}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    alignItems: 'center',
    gap: 2,
    borderRadius: 0,
    borderTopWidth: 3,
  },
  label: { fontSize: 12 },
});
