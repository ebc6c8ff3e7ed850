import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readAmount } from '@fleet-ticketing/rules/money';
import { Words } from '../../../components/atoms/Words.jsx';
import { Notice } from '../../../components/molecules/Notice.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { AttemptNotice } from '../../../components/organisms/AttemptNotice.jsx';
import { FareGrid } from '../../../components/organisms/FareGrid.jsx';
import { SaleBar } from '../../../components/organisms/SaleBar.jsx';
import { explain } from '../../../core/i18n.js';
import { GAP } from '../../../core/theme.js';
import { useDuty } from '../../../hooks/conductor/useDuty.js';
import { useSale } from '../../../hooks/conductor/useSale.js';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';
import { layout } from '../../../styles/layout.js';
import { NewTicket } from './NewTicket.jsx';
import { NoSession } from './NoSession.jsx';

export function SellScreen() {
  const { t } = useTranslation();
  const [format, online, attempt] = [useFormat(), useOnline(), useAttempt('sale')];
  const { current, session, active } = useDuty();
  const fares = useCachedRead('fares');
  const sale = useSale({ fares: fares.data?.items, session, assignment: active });

  const { phase, request, record: ticket } = attempt;
  const what =
    request &&
    `${request.quantity} × ${request.fareProduct}, ${format.cents(request.quantity * readAmount(request.unitPrice))}`;
  const outcome = <AttemptNotice name="sale" attempt={attempt} what={what} />;

  function nextSale() {
    sale.clear();
    attempt.reset();
  }

  const form = (
    <>
      <Words size="small" muted numberOfLines={1} style={styles.route}>
        {[active?.routeName, fares.stale?.age && t('sell.stale', fares.stale)].filter(Boolean).join(' · ')}
      </Words>
      <FareGrid
        fares={fares.data?.items}
        chosenName={sale.fare?.name}
        format={format}
        empty={t('sell.noFares')}
        onPick={sale.pick}
      />
      <SaleBar
        sale={sale}
        format={format}
        online={online}
        sending={phase === 'sending' || phase === 'done'}
        blocked={phase === 'doubt'}
      >
        {ticket ? null : outcome}
        {sale.failure ? <Notice title={t('attempt.sale.undone')} text={explain(sale.failure)} /> : null}
        {sale.oldPrice ? (
          <Notice
            tone="warning"
            title={t('sell.priceChanged')}
            text={t('sell.newPrice', {
              fare: sale.fare.name,
              was: format.money(sale.oldPrice),
              now: format.money(sale.fare.price),
            })}
          />
        ) : null}
      </SaleBar>
    </>
  );

  // The form stays mounted under the ticket, so that both the QR and the next sale appear at once.
  return (
    <View style={layout.fill}>
      <View style={ticket ? layout.hidden : layout.fill}>
        {!session ? <NoSession current={current}>{ticket ? null : outcome}</NoSession> : null}
        {session && (fares.data ? form : <Page read={fares}>{ticket ? null : outcome}</Page>)}
      </View>
      {ticket ? (
        <NewTicket ticket={ticket} tendered={sale.tendered} onNext={nextSale}>
          {outcome}
        </NewTicket>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  route: { paddingHorizontal: GAP, paddingTop: 4, flexShrink: 0, textAlign: 'center' },
});
