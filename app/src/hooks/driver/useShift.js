import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { askForLocation } from '../../services/device/location';
import { toast, useAction } from '../useAction.js';
import { useCachedRead } from '../useCachedRead.js';
import { useWork } from '../useWork.js';

/** "off", "on" or "blocked". */
export const useTrackingStatus = () => useStore(useWork().tracker.store, (state) => state.status);

/** The driver's shift and availability. Every change is queued, so it holds at once, offline too. */
export function useShift() {
  const { t } = useTranslation();
  const { queue, tracker } = useWork();
  const read = useCachedRead('shift');
  const shiftId = read.data?.shift?.id;

  /** A refused permission is no consent, and does not stop the shift. */
  async function consentIf(wanted) {
    const allowed = wanted && (await askForLocation().catch(() => false));
    if (wanted && !allowed) toast(t('tracking.refused'), 'warning');
    return allowed;
  }

  return {
    read,
    start: useAction(async (share) =>
      queue.add({ kind: 'shift.start', payload: { trackingConsent: await consentIf(share) } }),
    ),
    end: useAction(() => queue.add({ kind: 'shift.end', payload: { shiftId } })),
    share: useAction(async (wanted) => {
      const trackingConsent = await consentIf(wanted);
      if (trackingConsent === read.data.shift.trackingConsent) return tracker.reconcile();
      return queue.add({ kind: 'shift.consent', payload: { shiftId, trackingConsent } });
    }),
    declare: useAction((availability) =>
      queue.add({ kind: 'driver.availability', payload: { availability } }),
    ),
  };
}
