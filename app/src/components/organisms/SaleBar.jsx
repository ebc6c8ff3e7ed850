import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { Words } from '../atoms/Words.jsx';
import { Choices } from '../molecules/Choices.jsx';
import { Footer } from '../molecules/Footer.jsx';
import { OnlineButton } from '../molecules/OnlineButton.jsx';
import { Stepper } from '../molecules/Stepper.jsx';

/** The foot of Sell. Confirm never moves; what stands above it scrolls if large text leaves no room. */
export function SaleBar({ sale, format, online, sending, blocked, children }) {
  const { t } = useTranslation();
  const { fare, quantity, total, tenders, tendered, setQuantity } = sale;
  const frozen = sending || blocked;
  return (
    <Footer style={layout.shrink}>
      <ScrollView style={layout.shrink} contentContainerStyle={layout.stack}>
        {children}
        {tenders.length > 0 && !blocked ? (
          <View style={styles.tender}>
            <Words size={tendered ? 'title' : 'small'} muted={!tendered} aria-live="polite">
              {tendered ? t('sell.change', { amount: format.cents(tendered - total) }) : t('sell.tendered')}
            </Words>
            <Choices
              label={t('sell.tendered')}
              options={tenders.map((value) => ({ value, label: format.units(value) }))}
              value={tendered}
              disabled={frozen}
              onChange={sale.tender}
            />
          </View>
        ) : null}
        <View style={layout.wrap}>
          <Stepper
            style={layout.grow}
            back={{
              icon: 'minus',
              label: t('sell.fewer'),
              disabled: frozen || quantity <= 1,
              onPress: () => setQuantity(quantity - 1),
            }}
            on={{
              icon: 'add',
              label: t('sell.more'),
              disabled: frozen || quantity >= sale.maxQuantity,
              onPress: () => setQuantity(quantity + 1),
            }}
          >
            <Words
              size="heading"
              centred
              aria-live="polite"
              aria-label={t('ticket.passengers', { count: quantity })}
            >
              {quantity}
            </Words>
          </Stepper>
          <Choices
            label={t('ticket.method')}
            options={sale.paymentMethods.map((value) => ({ value, label: format.method(value) }))}
            value={sale.method}
            disabled={frozen}
            onChange={sale.chooseMethod}
            style={[layout.grow, layout.shrink]}
          />
        </View>
      </ScrollView>
      <OnlineButton
        large
        atLift
        kind="accent"
        online={online}
        busy={sending}
        resting={sale.resting}
        disabled={!fare || blocked}
        label={fare ? t('sell.confirm', { amount: format.cents(total) }) : t('sell.choose')}
        detail={fare && `${quantity} × ${fare.name}`}
        onPress={sale.confirm}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({ tender: { gap: 4 } });
