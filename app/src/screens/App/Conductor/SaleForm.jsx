import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Words } from '../../../components/atoms/Words.jsx';
import { Notice } from '../../../components/molecules/Notice.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { FareGrid } from '../../../components/organisms/FareGrid.jsx';
import { SaleBar } from '../../../components/organisms/SaleBar.jsx';
import { explain } from '../../../core/i18n.js';
import { GAP } from '../../../core/theme.js';
import { useDuty } from '../../../hooks/conductor/useDuty.js';
import { useSale } from '../../../hooks/conductor/useSale.js';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useOnline } from '../../../hooks/useWork.js';
import { NoSession } from './NoSession.jsx';
import { SaleNotice } from './SaleNotice.jsx';

/** The fares and the bar under them. `attempt` is the last sale's, while that has not ended in a ticket. */
export function SaleForm({ draft, change, attempt }) {
  const { t } = useTranslation();
  const [format, online] = [useFormat(), useOnline()];
  const { current, session, active } = useDuty();
  const fares = useCachedRead('fares');
  const sale = useSale({ draft, change, fares: fares.data?.items, session, assignment: active });

  const outcome = attempt && <SaleNotice attempt={attempt} />;
  if (!session) return <NoSession current={current}>{outcome}</NoSession>;
  if (!fares.data) return <Page read={fares}>{outcome}</Page>;

  const { fare, oldPrice, failure } = sale;
  const [sending, blocked] = [attempt?.phase === 'sending', attempt?.phase === 'doubt'];
  const prices = oldPrice && { fare: fare.name, was: format.money(oldPrice), now: format.money(fare.price) };
  return (
    <>
      <Words size="small" muted centred numberOfLines={1} style={styles.route}>
        {[active?.routeName, fares.stale && t('sell.stale', fares.stale)].filter(Boolean).join(' · ')}
      </Words>
      <FareGrid
        fares={fares.data.items}
        chosenName={fare?.name}
        format={format}
        empty={t('sell.noFares')}
        disabled={sending || blocked}
        onPick={sale.pick}
      />
      <SaleBar sale={sale} format={format} online={online} sending={sending} blocked={blocked}>
        {outcome}
        {failure ? <Notice title={t('attempt.sale.undone')} text={explain(failure)} /> : null}
        {prices ? (
          <Notice tone="warning" title={t('sell.priceChanged')} text={t('sell.newPrice', prices)} />
        ) : null}
      </SaleBar>
    </>
  );
}

const styles = StyleSheet.create({ route: { paddingHorizontal: GAP, paddingTop: 4, flexShrink: 0 } });
