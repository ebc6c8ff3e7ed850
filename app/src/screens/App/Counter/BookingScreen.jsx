import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { OnlineButton } from '../../../components/molecules/OnlineButton.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { Question } from '../../../components/molecules/Question.jsx';
import { HandOverSheet } from '../../../components/organisms/HandOverSheet.jsx';
import { useBooking } from '../../../hooks/counter/useBooking.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';

const NEXT_STEP = { booked: 'checkOut', checked_out: 'checkIn' };

export function BookingScreen({ route, navigation }) {
  const { t } = useTranslation();
  const [format, online] = [useFormat(), useOnline()];
  const { read, vehicles, cancel, ...steps } = useBooking(route.params.id);
  const [sheet, setSheet] = useState(null);
  const booking = read.data;
  if (!booking) return <Page read={read} />;

  const { contract } = booking;
  const step = NEXT_STEP[booking.status];
  const reading = (km, fuel) => km !== null && `${format.km(km)} · ${t('rental.fuel')} ${fuel}/8`;
  const close = () => setSheet(null);

  return (
    <Page
      read={read}
      footer={step && <ActionButton large label={t(`rental.${step}`)} onPress={() => setSheet(step)} />}
    >
      <DetailSection
        icon="booking"
        title={booking.customerName}
        rows={[
          [t('titles.Booking'), booking.id],
          [t('common.status'), t(`status.${booking.status}`)],
          [t('vehicle.title'), booking.plate ?? t('booking.vehicleLater')],
          [t('vehicle.model'), booking.model],
          [t('booking.pickup'), format.dateTime(booking.pickupAt)],
          [t('booking.return'), format.dateTime(booking.returnAt)],
        ]}
      >
        <ActionButton
          kind="outlined"
          icon="customer"
          label={t('booking.customerFile')}
          onPress={() => navigation.navigate('Customer', { id: booking.customerId })}
        />
      </DetailSection>
      {contract ? (
        <DetailSection
          icon="document"
          title={t('rental.contract')}
          rows={[
            [t('common.status'), t(`status.${contract.status}`)],
            [t('rental.out'), reading(contract.startMileageKm, contract.fuelOut)],
            [t('rental.in'), reading(contract.endMileageKm, contract.fuelIn)],
            [t('rental.damage'), contract.damageNotes],
          ]}
        />
      ) : null}
      {booking.status === 'booked' ? (
        <OnlineButton
          kind="danger"
          online={online}
          busy={cancel.busy}
          label={t('booking.cancel')}
          onPress={() => setSheet('cancel')}
        />
      ) : null}
      {sheet === 'cancel' ? (
        <Question
          title={t('booking.cancel')}
          text={t('booking.cancelText', { name: booking.customerName })}
          yes={{
            label: t('booking.cancel'),
            kind: 'danger',
            busy: cancel.busy,
            onPress: () => cancel.run().then(close),
          }}
          no={{ label: t('booking.keep'), onPress: close }}
        />
      ) : null}
      {steps[sheet] ? (
        <HandOverSheet
          step={sheet}
          booking={booking}
          vehicles={vehicles}
          format={format}
          onSubmit={steps[sheet]}
          onClose={close}
        />
      ) : null}
    </Page>
  );
}
