import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { decision } from '@fleet-ticketing/rules/schemas';
import { DetailRows } from '../../../components/molecules/DetailRows.jsx';
import { OnlineButton } from '../../../components/molecules/OnlineButton.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { FormSheet } from '../../../components/organisms/FormSheet.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useApprovals } from '../../../hooks/manager/useOversight.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';
import { useOnline } from '../../../hooks/useWork.js';
import { layout } from '../../../styles/layout.js';

/** For each kind of approval, what the decision needs. */
const FACTS = {
  cash_variance: (facts, t, format) => [
    [t('ticket.conductor'), facts.conductor],
    [t('ticket.route'), facts.routeName],
    [t('cash.expected'), format.money(facts.expected)],
    [t('cash.counted'), format.money(facts.counted)],
    [t('cash.variance'), format.money(facts.variance, '+')],
    [t('approvals.voids'), `${facts.voids} (${format.money(facts.voidedTotal)})`],
    [t('approvals.cashOut'), format.money(facts.cashOut)],
  ],
  damage: (facts, t) => [
    [t('vehicle.title'), facts.plate],
    [t('titles.Customer'), facts.customer],
    [t('approvals.agent'), facts.agent],
    [t('rental.damage'), facts.damage],
    [t('approvals.earlierDamage'), facts.earlierDamage || t('common.none')],
  ],
};

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const [format, now, online] = [useFormat(), useNow(), useOnline()];
  const { read, decide } = useApprovals();
  const [deciding, setDeciding] = useState(null);

  const renderItem = ({ id, kind, status, facts, at, reason, decidedBy }) => (
    <StatusCard status={status} title={t(`approvals.${kind}`)} lines={[format.when(at, now)]}>
      <DetailRows
        rows={[
          ...FACTS[kind](facts, t, format),
          [t('approvals.decidedBy'), decidedBy],
          [t('common.reason'), reason],
        ]}
      />
      {status === 'pending' ? (
        <View style={layout.buttons}>
          {Object.entries({ approved: 'primary', rejected: 'danger' }).map(([answer, look]) => (
            <OnlineButton
              key={answer}
              kind={look}
              online={online}
              label={t(`approvals.${answer}`)}
              onPress={() => setDeciding({ id, kind, status: answer })}
              style={layout.grow}
            />
          ))}
        </View>
      ) : null}
    </StatusCard>
  );

  return (
    <>
      <RecordList read={read} empty={t('approvals.empty')} renderItem={renderItem} />
      {deciding ? (
        <FormSheet
          title={t(`approvals.${deciding.kind}`)}
          schema={decision}
          initial={{ status: deciding.status, reason: '' }}
          fields={[{ name: 'reason', label: t('common.reason'), type: 'note' }]}
          submit={{ label: t(`approvals.${deciding.status}`) }}
          online={online}
          onSubmit={(values) => decide(deciding.id, values)}
          onClose={() => setDeciding(null)}
        />
      ) : null}
    </>
  );
}
