import { useEffect } from 'react';
import { digestCode } from '@fleet-ticketing/rules/ticketCode';
import { prepareDecoder } from '../../services/device/decoder';
import { newId } from '../../services/device/ids.js';
import { preparePrinter } from '../../services/device/printer';
import { prepareSignals } from '../../services/device/signals.js';
import { usePrepared } from '../usePrepared.js';
import { useWork } from '../useWork.js';
import { useDuty } from './useDuty.js';

const ROSTER_EVERY_MS = 5 * 60_000;

/** Runs the code that every sale and scan needs, so that the first passenger does not wait for it to load. */
const prepareCodes = () => digestCode({ number: 0, secret: newId() });
const PREPARATIONS = [prepareCodes, prepareDecoder, prepareSignals, preparePrinter];

/** Keeps the phone ready to check tickets and show sales with no network, whichever screen is open. */
export function useTicketFeed() {
  const { feed, reads } = useWork();
  const { active, session } = useDuty({ always: true, everyMs: ROSTER_EVERY_MS });
  const [serviceId, sessionId] = [active?.serviceId, session?.id];

  useEffect(() => {
    feed.follow(serviceId);
    return () => void feed.follow(null);
  }, [feed, serviceId]);

  useEffect(() => {
    if (sessionId) for (const name of ['sales', 'movements']) reads.warm(name, { id: sessionId });
  }, [reads, sessionId]);

  usePrepared(PREPARATIONS);
}
