import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { PRINT } from '../../core/palette.js';
import { GAP } from '../../core/theme.js';

// A ticket's code fills at most a version 2 symbol, of 25 modules. Scanners need four white ones around it.
const QUIET_SHARE = 4 / 25;

const Drawing = memo(QRCode);

/** A ticket's QR, as large as leaves room for its details. */
export function TicketQr({ code, label }) {
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.max(190, Math.min(width - 4 * GAP, height * 0.38, 340)));
  return (
    <View accessible role="img" aria-label={label}>
      <Drawing
        value={code}
        size={size}
        ecl="Q"
        quietZone={size * QUIET_SHARE}
        color={PRINT.ink}
        backgroundColor={PRINT.paper}
      />
    </View>
  );
}
