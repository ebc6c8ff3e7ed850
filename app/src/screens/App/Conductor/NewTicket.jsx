import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { readAmount } from '@fleet-ticketing/rules/money';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { Words } from '../../../components/atoms/Words.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { PaperChoice } from '../../../components/organisms/PaperChoice.jsx';
import { ReceiptButtons } from '../../../components/organisms/ReceiptButtons.jsx';
import { TicketFace } from '../../../components/organisms/TicketFace.jsx';
import { useReceipt } from '../../../hooks/conductor/useReceipt.js';
import { useFormat } from '../../../hooks/useFormat.js';

// "Next sale" appears under the thumb that pressed Confirm, whose second tap must not dismiss the ticket.
const SECOND_TAP_MS = 450;

const FIRST_FRAME_MS = 50;

/** Whether a time has passed since the ticket appeared. */
function useAfter(ms) {
  const [passed, setPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPassed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return passed;
}

/** The ticket that was just sold, with the change to give. */
export function NewTicket({ ticket, tendered, onNext, children }) {
  const { t } = useTranslation();
  const { brand } = useTheme();
  // The passenger waits for the QR, so it is painted before all else.
  const painted = useAfter(FIRST_FRAME_MS);
  const resting = !useAfter(SECOND_TAP_MS);
  const [format, receipt] = [useFormat(), useReceipt(painted ? ticket : null)];

  const footer = painted && (
    <>
      <ReceiptButtons receipt={receipt} />
      <ActionButton large label={t('sell.next')} resting={resting} onPress={onNext} />
    </>
  );

  return (
    <>
      {tendered ? (
        <View style={[styles.change, { backgroundColor: brand.gold }]}>
          <Words role="alert" size="heading" centred color={brand.onGold}>
            {t('sell.change', { amount: format.cents(tendered - readAmount(ticket.total)) })}
          </Words>
        </View>
      ) : null}
      <Page footer={footer}>
        {children}
        <TicketFace ticket={ticket} format={format} />
        {painted ? <PaperChoice receipt={receipt} /> : null}
      </Page>
    </>
  );
}

const styles = StyleSheet.create({ change: { padding: 4 } });
