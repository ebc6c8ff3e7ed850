import { AboveKeyboard } from '../../../components/atoms/AboveKeyboard.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { CodeEntry } from '../../../components/organisms/CodeEntry.jsx';
import { VerdictFrame } from '../../../components/organisms/VerdictPanel.jsx';
import { Viewfinder } from '../../../components/organisms/Viewfinder.jsx';
import { useCamera } from '../../../hooks/conductor/useCamera.js';
import { useDuty } from '../../../hooks/conductor/useDuty.js';
import { useScanner } from '../../../hooks/conductor/useScanner.js';
import { CacheAge } from './CacheAge.jsx';
import { LatestVerdict } from './LatestVerdict.jsx';
import { RecentScans } from './RecentScans.jsx';

export function CheckScreen() {
  const { active } = useDuty();
  const { onScreen, onSeen, onTyped } = useScanner(active);
  return (
    <AboveKeyboard>
      <VerdictFrame>
        <LatestVerdict routeName={active?.routeName} />
      </VerdictFrame>
      <Page>
        <Viewfinder camera={useCamera()} onSeen={onSeen} />
        <CodeEntry listening={onScreen} onCode={onTyped} />
        <CacheAge serviceId={active?.serviceId} />
        <RecentScans />
      </Page>
    </AboveKeyboard>
  );
}
