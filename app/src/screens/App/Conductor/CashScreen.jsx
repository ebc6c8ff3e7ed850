import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { drawerChange } from '@fleet-ticketing/rules/cash';
import { readAmount } from '@fleet-ticketing/rules/money';
import { cashMovement, sessionClosing } from '@fleet-ticketing/rules/schemas';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { Words } from '../../../components/atoms/Words.jsx';
import { DetailRows } from '../../../components/molecules/DetailRows.jsx';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { OnlineButton } from '../../../components/molecules/OnlineButton.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { FormSheet } from '../../../components/organisms/FormSheet.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useCash } from '../../../hooks/conductor/useCash.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';
import { layout } from '../../../styles/layout.js';
import { NoSession } from './NoSession.jsx';
import { OldSessionNotice } from './OldSessionNotice.jsx';

export function CashScreen() {
  const { t } = useTranslation();
  const [format, online] = [useFormat(), useOnline()];
  const { current, session, movements, closed, addMovement, close } = useCash();
  // The sheet holds its session's id, so that a close whose reply was lost can be repeated after the session is gone.
  const [sheet, setSheet] = useState(null);
  const open = (name) => () => setSheet({ name, sessionId: session.id });

  const drawer = session && (
    <RecordList
      read={movements}
      empty={t('cash.empty')}
      header={
        <>
          <OldSessionNotice session={session} />
          <DetailSection icon="cash" title={t('cash.balance')}>
            <Words size="display" testID="balance">
              {format.money(session.balance)}
            </Words>
            <DetailRows rows={[[t('session.float'), format.money(session.openingFloat)]]} />
          </DetailSection>
        </>
      }
      renderItem={({ type, amount, note, at, pending }) => (
        <StatusCard
          status={type}
          title={format.cents(drawerChange({ type, amount: readAmount(amount) }), '+')}
          lines={[note, pending && t('status.pending')]}
          aside={format.time(at)}
        />
      )}
      footer={
        <View style={layout.buttons}>
          <ActionButton label={t('cash.add')} onPress={open('movement')} style={layout.grow} />
          <OnlineButton
            kind="outlined"
            online={online}
            label={t('cash.close')}
            onPress={open('close')}
            style={layout.grow}
          />
        </View>
      }
    />
  );

  return (
    <>
      {drawer ?? null}
      {session ? null : (
        <NoSession current={current}>
          {closed ? (
            <DetailSection
              icon="cash"
              title={t('cash.closed')}
              rows={[
                [t('cash.expected'), format.money(closed.expectedClose)],
                [t('cash.counted'), format.money(closed.countedClose)],
                [t('cash.variance'), format.money(closed.variance, '+')],
              ]}
            />
          ) : null}
        </NoSession>
      )}
      {sheet?.name === 'movement' ? (
        <FormSheet
          title={t('cash.add')}
          schema={cashMovement}
          initial={{ sessionId: sheet.sessionId, type: '', amount: '', note: '' }}
          fields={[
            {
              name: 'type',
              label: t('cash.type'),
              type: 'choice',
              options: ['in', 'out'].map((value) => ({ value, label: t(`status.${value}`) })),
            },
            { name: 'amount', label: t('common.amount'), type: 'amount' },
            { name: 'note', label: t('common.note') },
          ]}
          submit={{ label: t('common.save') }}
          onSubmit={addMovement}
          onClose={() => setSheet(null)}
        />
      ) : null}
      {sheet?.name === 'close' ? (
        <FormSheet
          title={t('cash.close')}
          text={t('cash.countText')}
          schema={sessionClosing}
          initial={{ sessionId: sheet.sessionId, countedClose: '' }}
          fields={[{ name: 'countedClose', label: t('cash.countedAmount'), type: 'amount' }]}
          submit={{ label: t('cash.close') }}
          online={online}
          onSubmit={close}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </>
  );
}
