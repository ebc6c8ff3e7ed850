import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { stayAwake } from '../../services/device/display.js';
import { signal } from '../../services/device/signals.js';
import { createScanGate, newestTyped } from '../../services/tickets/scanGate.js';
import { verdictName } from '../../styles/statusTones.js';
import { useOnScreen } from '../useOnScreen.js';
import { useWork } from '../useWork.js';

function announce(scan, t) {
  if (scan.failure) return signal('unverified', t('check.notChecked'));
  const name = verdictName(scan);
  const passengers = name === 'valid' ? t('ticket.passengers', { count: scan.ticket.quantity }) : '';
  signal(name, `${t(`status.${name}`)}. ${passengers}`);
}

/** The Check screen's scans: `onSeen` takes the camera's reports, and `onTyped` a typed code. */
export function useScanner(assignment) {
  const { t } = useTranslation();
  const { checker } = useWork();
  const [isNewScan] = useState(createScanGate);
  // In a browser the camera keeps the first handler that it was given, so the handlers never change.
  const active = useRef(assignment);
  useEffect(() => void (active.current = assignment));

  const onScreen = useOnScreen();
  useEffect(() => {
    if (!onScreen) return undefined;
    const letSleep = stayAwake('check');
    // The timer lets the verdict be recorded first, and whatever becomes of its sound.
    const unwatch = checker.store.subscribe(
      ({ shown }, before) => shown !== before.shown && setTimeout(announce, 0, shown, t),
    );
    return () => {
      letSleep();
      unwatch();
      checker.leave();
    };
  }, [checker, t, onScreen]);

  const onSeen = useCallback(
    (text) => text && isNewScan(text, Date.now(), checker.isBusy()) && checker.check(text, active.current),
    [checker, isNewScan],
  );
  const onTyped = useCallback(
    (text) => text.trim() && checker.check(newestTyped(text), active.current),
    [checker],
  );
  return { onScreen, onSeen, onTyped };
}

/** The scans so far. Only what shows them subscribes, so that a verdict redraws nothing else. */
export const useScans = (select) => useStore(useWork().checker.store, select);

/** How many tickets the cache holds, and when the service's feed was last read to its end. */
export function useCacheState(serviceId) {
  const { count, feeds } = useStore(useWork().cache.store);
  return { count, at: feeds[serviceId]?.at ?? null };
}
