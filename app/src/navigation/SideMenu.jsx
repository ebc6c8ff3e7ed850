import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../components/atoms/BrandMark.jsx';
import { Words } from '../components/atoms/Words.jsx';
import { MenuRow } from '../components/molecules/MenuRow.jsx';
import { Question } from '../components/molecules/Question.jsx';
import { useBiometrics } from '../hooks/useBiometrics.js';
import { useCompany } from '../hooks/useFormat.js';
import { useSignOut } from '../hooks/useSignOut.js';
import { useUser } from '../hooks/useWork.js';
import { layout } from '../styles/layout.js';

/** The drawer: who is signed in, what they may open, and the way out. */
export function SideMenu({ workspaces, state, navigation }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [company, user, biometrics, signOut] = [useCompany(), useUser(), useBiometrics(), useSignOut()];
  const row = (name, icon, label) => (
    <MenuRow
      key={name}
      icon={icon}
      label={label}
      active={state.routes[state.index].name === name}
      onPress={() => navigation.navigate(name)}
    />
  );

  // A closed drawer is only moved aside, where a screen reader or the keyboard would still find its rows.
  if (getDrawerStatusFromState(state) !== 'open') return null;
  return (
    <ScrollView contentContainerStyle={[styles.menu, { paddingBottom: bottom + 8 }]}>
      <View style={styles.who}>
        <BrandMark size={64} />
        <Words size="title" centred>
          {user.displayName}
        </Words>
        <Words muted centred>
          {company.name}
        </Words>
      </View>
      <Divider />
      {workspaces.map(({ role, icon }) => row(role, icon, t(`roles.${role}.name`)))}
      {workspaces.length > 1 ? row('Switcher', 'workspaces', t('titles.Switcher')) : null}
      <View style={layout.grow} />
      <Divider />
      {biometrics.available ? (
        <MenuRow
          role="switch"
          aria-checked={biometrics.enabled}
          icon="fingerprint"
          label={t('lock.setting')}
          onPress={() => biometrics.set.run(!biometrics.enabled)}
        />
      ) : null}
      <MenuRow
        icon="signOut"
        label={t(signOut.begin.busy ? 'signOut.sending' : 'signOut.title')}
        onPress={signOut.begin.run}
      />
      {signOut.left > 0 ? (
        <Question
          title={t('signOut.title')}
          text={t('signOut.left', { count: signOut.left })}
          yes={{ label: t('signOut.anyway'), onPress: signOut.anyway.run }}
          no={{ label: t('signOut.stay'), onPress: signOut.stay }}
        />
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ menu: { flexGrow: 1, padding: 8, gap: 4 }, who: { gap: 4, padding: 16 } });
