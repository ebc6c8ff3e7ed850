import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/molecules/Notice.jsx';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';

/** Asks for a session from an earlier day to be closed. It does not stop the selling: a night bus runs past midnight. */
export function OldSessionNotice({ session, children }) {
  const { t } = useTranslation();
  const [format, now] = [useFormat(), useNow()];
  if (format.isoDay(session.openedAt) >= format.isoDay(now)) return null;
  return (
    <Notice tone="warning" text={t('session.old', { day: format.weekday(session.openedAt) })}>
      {children}
    </Notice>
  );
}
