import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupCode } from '@fleet-ticketing/rules/ticketCode';
import { PRINT } from '../../core/palette.js';
import { GAP, RADIUS } from '../../core/theme.js';
import { STATUS_TONES } from '../../styles/statusTones.js';
import { StatusBadge } from '../atoms/StatusBadge.jsx';
import { TicketQr } from '../atoms/TicketQr.jsx';
import { Words } from '../atoms/Words.jsx';
import { DetailRows } from '../molecules/DetailRows.jsx';

/** The ticket as the passenger sees it: black on white in either theme. */
export const TicketFace = memo(function TicketFace({ ticket, format }) {
  const { t } = useTranslation();
  const { status } = ticket;
  return (
    <View style={styles.face}>
      {status === 'valid' ? null : (
        <StatusBadge tone={STATUS_TONES[status]} label={t(`status.${status}`)} style={styles.badge} />
      )}
      <View style={styles.code}>
        <TicketQr code={ticket.qrPayload} label={t('ticket.qr')} />
        <Words selectable bold centred color={PRINT.ink} testID="ticket-code" style={styles.letters}>
          {groupCode(ticket.qrPayload)}
        </Words>
      </View>
      <DetailRows
        color={PRINT.ink}
        rows={[
          [ticket.fareProduct, t('ticket.passengers', { count: ticket.quantity })],
          [t('ticket.total'), `${format.money(ticket.total)} · ${format.method(ticket.paymentMethod)}`],
          [t('ticket.validUntil'), format.dateTime(ticket.validUntil)],
          [t('ticket.route'), ticket.routeName],
          [t('ticket.voidReason'), ticket.voidReason],
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  face: {
    backgroundColor: PRINT.paper,
    borderRadius: RADIUS,
    paddingHorizontal: GAP,
    paddingBottom: GAP,
    gap: 6,
  },
  badge: { marginTop: GAP, paddingVertical: 6 },
  code: {
    alignItems: 'center',
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderStyle: 'dashed',
    borderColor: PRINT.ink,
  },
  letters: { letterSpacing: 1 },
});
