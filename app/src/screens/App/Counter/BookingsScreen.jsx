import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BOOKING_STATUSES } from '@fleet-ticketing/rules/schemas';
import { Choices } from '../../../components/molecules/Choices.jsx';
import { DayFilter } from '../../../components/molecules/DayFilter.jsx';
import { OnlineButton } from '../../../components/molecules/OnlineButton.jsx';
import { AttemptNotice } from '../../../components/organisms/AttemptNotice.jsx';
import { useAttemptForm } from '../../../hooks/counter/useAttemptForm.js';
import { useFormat, useToday } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';
import { BookingList } from './BookingList.jsx';
import { NewBookingSheet } from './NewBookingSheet.jsx';

export function BookingsScreen() {
  const { t } = useTranslation();
  const [format, today, online] = [useFormat(), useToday(), useOnline()];
  const [chosenDay, setDay] = useState(null);
  const [status, setStatus] = useState('');
  const day = chosenDay ?? today;
  const form = useAttemptForm('booking', t('attempt.booking.done'));

  const { request, phase } = form.attempt;
  const notice = (
    <AttemptNotice
      dismissible={!form.isOpen}
      name="booking"
      attempt={form.attempt}
      what={request && format.wallTime(request.pickupAt)}
    />
  );
  const statuses = [
    { value: '', label: t('booking.all') },
    ...BOOKING_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
  ];

  return (
    <>
      <BookingList
        filter={{ day, status }}
        empty={t('booking.empty')}
        header={
          <>
            {form.isOpen ? null : notice}
            <DayFilter day={day} format={format} onChange={setDay} />
            <Choices label={t('common.status')} options={statuses} value={status} onChange={setStatus} />
          </>
        }
        footer={
          <OnlineButton
            icon="add"
            online={online}
            disabled={phase === 'doubt'}
            label={t('booking.new')}
            onPress={form.open}
          />
        }
      />
      {form.isOpen ? (
        <NewBookingSheet day={day} form={form}>
          {notice}
        </NewBookingSheet>
      ) : null}
    </>
  );
}
