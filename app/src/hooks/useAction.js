import { useRef, useState } from 'react';
import Toast from 'react-native-toast-message';
import { explain } from '../core/i18n.js';

export const toast = (text, tone = 'success') => Toast.show({ type: 'notice', text1: text, props: { tone } });

export const toastFailure = (failure) => toast(explain(failure), 'danger');

/** `{run, busy}` for a button: a second tap while it runs does nothing, and a failure is shown as a toast. */
export function useAction(action) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...values) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...values);
    } catch (failure) {
      toastFailure(failure);
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy };
}
