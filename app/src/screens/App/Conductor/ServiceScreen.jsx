import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sessionOpening } from '@fleet-ticketing/rules/schemas';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { Words } from '../../../components/atoms/Words.jsx';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { OnlineButton } from '../../../components/molecules/OnlineButton.jsx';
import { ReadState } from '../../../components/molecules/ReadState.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { FormSheet } from '../../../components/organisms/FormSheet.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useDuty } from '../../../hooks/conductor/useDuty.js';
import { useSessionOpening } from '../../../hooks/conductor/useSessionOpening.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';
import { OldSessionNotice } from './OldSessionNotice.jsx';

export function ServiceScreen({ navigation }) {
  const { t } = useTranslation();
  const [format, online, openSession] = [useFormat(), useOnline(), useSessionOpening()];
  const { roster, current, session, assignments, active, choose, now } = useDuty();
  const [opening, setOpening] = useState(false);
  if (opening && session) setOpening(false);

  const header = (
    <>
      {roster.data && !current.data ? <ReadState read={current} /> : null}
      {session ? (
        <>
          <OldSessionNotice session={session}>
            <ActionButton
              kind="outlined"
              label={t('session.goToCash')}
              onPress={() => navigation.navigate('Cash')}
            />
          </OldSessionNotice>
          <DetailSection
            icon="cash"
            title={t('session.open')}
            rows={[
              [t('session.openedAt'), format.when(session.openedAt, now)],
              [t('session.float'), format.money(session.openingFloat)],
              [t('cash.balance'), format.money(session.balance)],
            ]}
          />
        </>
      ) : null}
      {assignments.length > 1 ? <Words muted>{t('service.choose')}</Words> : null}
    </>
  );

  const footer = session ? (
    <ActionButton large icon="ticket" label={t('service.sell')} onPress={() => navigation.navigate('Sell')} />
  ) : (
    active &&
    current.data && (
      <OnlineButton large online={online} label={t('session.begin')} onPress={() => setOpening(true)} />
    )
  );

  return (
    <>
      <RecordList
        read={roster}
        items={assignments}
        header={header}
        footer={footer}
        empty={t('service.empty')}
        renderItem={({ id, routeName, startsAt, endsAt }) => (
          <StatusCard
            role="radio"
            aria-checked={id === active.id}
            status={id === active.id ? 'active' : undefined}
            title={routeName}
            lines={[format.span(startsAt, endsAt)]}
            onPress={() => choose(id)}
          />
        )}
      />
      {opening && active ? (
        <FormSheet
          title={t('session.begin')}
          text={active.routeName}
          schema={sessionOpening}
          initial={{ assignmentId: active.id, openingFloat: '' }}
          fields={[{ name: 'openingFloat', label: t('session.float'), type: 'amount' }]}
          submit={{ label: t('session.begin') }}
          online={online}
          onSubmit={(values) => openSession(values).then(() => navigation.navigate('Sell'))}
          onClose={() => setOpening(false)}
        />
      ) : null}
    </>
  );
}
