import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native';
import { Page } from '../../../components/molecules/Page.jsx';
import { CodeEntry } from '../../../components/organisms/CodeEntry.jsx';
import { Viewfinder } from '../../../components/organisms/Viewfinder.jsx';
import { useCamera } from '../../../hooks/conductor/useCamera.js';
import { useDuty } from '../../../hooks/conductor/useDuty.js';
import { useScanner } from '../../../hooks/conductor/useScanner.js';
import { layout } from '../../../styles/layout.js';
import { CacheAge } from './CacheAge.jsx';
import { LatestVerdict } from './LatestVerdict.jsx';
import { RecentScans } from './RecentScans.jsx';

export function CheckScreen() {
  const { active } = useDuty();
  const { onSeen, onTyped } = useScanner(active);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={96} style={layout.fill}>
      <LatestVerdict routeName={active?.routeName} />
      <Page>
        <Viewfinder camera={useCamera()} onSeen={onSeen} />
        <CodeEntry listening={useIsFocused()} onCode={onTyped} />
        <CacheAge serviceId={active?.serviceId} />
        <RecentScans />
      </Page>
    </KeyboardAvoidingView>
  );
}
