import { useTranslation } from 'react-i18next';
import { Strip } from '../components/molecules/Strip.jsx';
import { useTrackingStatus } from '../hooks/driver/useShift.js';
import { useQueueUnsaved } from '../hooks/useQueue.js';

/** What a signed-in user must see on every screen: that they are tracked, and that storage is failing. */
export function WorkStrips() {
  const { t } = useTranslation();
  const tracking = useTrackingStatus();
  const unsaved = useQueueUnsaved();
  return (
    <>
      {tracking === 'off' ? null : (
        <Strip
          tone={tracking === 'on' ? 'info' : 'warning'}
          icon="position"
          text={t(`tracking.${tracking}`)}
        />
      )}
      {unsaved ? <Strip tone="danger" icon="alert" text={t('sync.unsaved')} /> : null}
    </>
  );
}
