import { useTranslation } from 'react-i18next';
import { Words } from '../../../components/atoms/Words.jsx';
import { OnlineButton } from '../../../components/molecules/OnlineButton.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { explain } from '../../../core/i18n.js';
import { useAlerts } from '../../../hooks/manager/useOversight.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';
import { useOnline } from '../../../hooks/useWork.js';

/** The alert in the user's language. One of a kind that this app does not know keeps the server's words. */
function wordsOf({ kind, facts, message }, t, format) {
  const replace = {
    ...facts,
    amount: facts.amount && format.money(facts.amount),
    day: facts.day && format.day(facts.day),
    reason:
      facts.reasonCode && explain({ code: facts.reasonCode, facts, message: facts.reason, status: 409 }),
  };
  return t(`alertText.${kind}`, { replace, defaultValue: message });
}

export function AlertsScreen() {
  const { t } = useTranslation();
  const [format, now, online] = [useFormat(), useNow(), useOnline()];
  const { read, acknowledge } = useAlerts();
  return (
    <RecordList
      read={read}
      empty={t('alerts.empty')}
      renderItem={(alert) => (
        <StatusCard
          status={alert.acknowledged ? 'acknowledged' : alert.severity}
          title={t(`alerts.${alert.kind}`, { defaultValue: t('titles.Alerts') })}
          lines={[format.when(alert.at, now)]}
        >
          <Words>{wordsOf(alert, t, format)}</Words>
          {alert.acknowledged ? null : (
            <OnlineButton
              kind="outlined"
              online={online}
              label={t('alerts.acknowledge')}
              resting={acknowledge.busy}
              onPress={() => acknowledge.run(alert.id)}
            />
          )}
        </StatusCard>
      )}
    />
  );
}
