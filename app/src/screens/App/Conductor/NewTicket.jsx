import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CASH } from '@fleet-ticketing/rules/cash';
import { readAmount } from '@fleet-ticketing/rules/money';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { Words } from '../../../components/atoms/Words.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { PaperChoice } from '../../../components/organisms/PaperChoice.jsx';
import { ReceiptButtons } from '../../../components/organisms/ReceiptButtons.jsx';
import { TicketFace } from '../../../components/organisms/TicketFace.jsx';
import { useReceipt } from '../../../hooks/conductor/useReceipt.js';
import { SECOND_TAP_MS, useAfter } from '../../../hooks/useAfter.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { layout } from '../../../styles/layout.js';

const FIRST_FRAME_MS = 50;

// Never seen. It gives the hidden ticket all its parts, so that a sale has only to fill them in.
const BLANK = {
  status: 'valid',
  qrPayload: 'TK0.0',
  fareProduct: '-',
  quantity: 1,
  total: '0.00',
  paymentMethod: CASH,
  validUntil: 0,
  routeName: '-',
};

/** The ticket that was just sold, with the change to give. With no ticket yet it is made ready, out of sight. */
export function NewTicket({ ticket, tendered, onNext, children }) {
  const { t } = useTranslation();
  const { brand } = useTheme();
  // The passenger waits for the QR, so it is painted before all else.
  const painted = useAfter(FIRST_FRAME_MS, ticket);
  // "Next sale" appears under the thumb that pressed Confirm, whose second tap must not dismiss the ticket.
  const resting = !useAfter(SECOND_TAP_MS, ticket);
  const [format, receipt] = [useFormat(), useReceipt(painted ? ticket : null)];

  const footer = painted && (
    <>
      <ReceiptButtons receipt={receipt} />
      <ActionButton large label={t('sell.next')} resting={resting} onPress={onNext} />
    </>
  );

  return (
    <View style={[StyleSheet.absoluteFill, !ticket && layout.hidden]}>
      {ticket && tendered ? (
        <View style={[styles.change, { backgroundColor: brand.gold }]}>
          <Words role="alert" size="heading" centred color={brand.onGold}>
            {t('sell.change', { amount: format.cents(tendered - readAmount(ticket.total)) })}
          </Words>
        </View>
      ) : null}
      <Page footer={footer}>
        {children}
        <TicketFace ticket={ticket ?? BLANK} format={format} />
        {painted ? <PaperChoice receipt={receipt} /> : null}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({ change: { padding: 4 } });
