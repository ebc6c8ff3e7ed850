import { useTranslation } from 'react-i18next';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { Notice } from '../molecules/Notice.jsx';

const TONES = { doubt: 'warning', undone: 'danger', done: 'success' };

/** Tells what became of a sale, booking or payment whose reply did not come. `what` names it. */
export function AttemptNotice({
  name,
  attempt: { phase, recovered, resolveDoubt, reset },
  what,
  dismissible,
}) {
  const { t } = useTranslation();
  if (phase !== 'doubt' && !recovered) return null;
  return (
    <Notice tone={TONES[phase]} title={t(`attempt.${name}.${phase}`)} text={t(`attempt.${phase}`, { what })}>
      {phase === 'doubt' ? (
        <ActionButton kind="outlined" label={t('attempt.ask')} onPress={resolveDoubt} />
      ) : null}
      {phase !== 'doubt' && dismissible ? (
        <ActionButton kind="outlined" label={t('common.ok')} onPress={reset} />
      ) : null}
    </Notice>
  );
}
