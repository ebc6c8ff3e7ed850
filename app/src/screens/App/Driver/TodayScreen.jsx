import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AVAILABILITIES } from '@fleet-ticketing/rules/schemas';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { Choices } from '../../../components/molecules/Choices.jsx';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { Question } from '../../../components/molecules/Question.jsx';
import { useShift, useTrackingStatus } from '../../../hooks/driver/useShift.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';

export function TodayScreen() {
  const { t } = useTranslation();
  const [format, now, tracking] = [useFormat(), useNow(), useTrackingStatus()];
  const { read, start, end, share, declare } = useShift();
  const [asking, setAsking] = useState(false);
  if (!read.data) return <Page read={read} />;
  const { shift, availability } = read.data;

  const answer = (wanted) => () => {
    setAsking(false);
    start.run(wanted);
  };

  return (
    <Page
      read={read}
      footer={
        shift ? (
          <ActionButton large kind="danger" label={t('shift.end')} busy={end.busy} onPress={end.run} />
        ) : (
          <ActionButton large label={t('shift.start')} busy={start.busy} onPress={() => setAsking(true)} />
        )
      }
    >
      <DetailSection
        icon="clock"
        title={t('shift.title')}
        rows={[
          [t('common.status'), t(shift ? 'shift.on' : 'shift.off')],
          shift && [t('shift.since'), format.when(shift.startedAt, now)],
          shift && [t('tracking.title'), t(shift.trackingConsent ? 'tracking.shared' : 'tracking.notShared')],
        ]}
      >
        {shift && (!shift.trackingConsent || tracking === 'blocked') ? (
          <ActionButton
            kind="outlined"
            icon="position"
            label={t('tracking.share')}
            busy={share.busy}
            onPress={() => share.run(true)}
          />
        ) : null}
        {shift?.trackingConsent ? (
          <ActionButton kind="outlined" label={t('tracking.stop')} onPress={() => share.run(false)} />
        ) : null}
      </DetailSection>
      <DetailSection icon="driver" title={t('shift.availability')}>
        <Choices
          label={t('shift.availability')}
          options={AVAILABILITIES.map((value) => ({ value, label: t(`availability.${value}`) }))}
          value={availability}
          onChange={(value) => value !== availability && declare.run(value)}
        />
      </DetailSection>
      {asking ? (
        <Question
          title={t('tracking.question')}
          text={t('tracking.explanation')}
          yes={{ label: t('tracking.share'), onPress: answer(true) }}
          no={{ label: t('tracking.dontShare'), onPress: answer(false) }}
          onDismiss={() => setAsking(false)}
        />
      ) : null}
    </Page>
  );
}
