import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { brighten, stayAwake } from '../../services/device/display.js';
import { printReceipt, shareReceipt } from '../../services/device/printer';
import { Failure } from '../../services/failure.js';
import { buildReceipt, PAPERS } from '../../services/tickets/receipt.js';
import { useAction } from '../useAction.js';
import { useCompany, useFormat } from '../useFormat.js';
import { usePreference } from '../usePreference.js';
import { useUser } from '../useWork.js';

/** Share and Print for a ticket on screen, which stays bright and awake for as long as it shows. */
export function useReceipt(ticket) {
  const { t } = useTranslation();
  const [company, format, user] = [useCompany(), useFormat(), useUser()];
  const [paper = 'roll58', choosePaper] = usePreference('paper');

  const id = ticket?.id;
  useFocusEffect(
    useCallback(() => {
      const undo = id ? [brighten(), stayAwake(id)] : [];
      return () => undo.forEach((restore) => restore());
    }, [id]),
  );

  // One action for both, as the phone's print and share services each take one job at a time.
  const { run, busy } = useAction((deliver, size, code) =>
    deliver(buildReceipt({ ticket, company, conductor: user.displayName, format, t }, size)).catch(
      (cause) => {
        throw new Failure(code, { cause });
      },
    ),
  );

  return {
    busy,
    share: () => run(shareReceipt, 'roll80', 'share_failed'),
    print: company.printingEnabled ? () => run(printReceipt, paper, 'print_failed') : null,
    paper,
    papers: Object.keys(PAPERS),
    choosePaper,
  };
}
