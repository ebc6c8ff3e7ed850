import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { ActionButton } from '../atoms/ActionButton.jsx';

/** Share, and Print where the company allows it. */
export function ReceiptButtons({ receipt: { share, print, busy } }) {
  const { t } = useTranslation();
  const shared = { kind: 'outlined', resting: busy, style: layout.grow };
  return (
    <View style={layout.wrap}>
      <ActionButton icon="share" label={t('receipt.share')} onPress={share} {...shared} />
      {print ? <ActionButton icon="print" label={t('receipt.print')} onPress={print} {...shared} /> : null}
    </View>
  );
}
