import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { PRINT } from '../../core/palette.js';

// A ticket's code fills at most a version 2 symbol, of 25 modules. Scanners need four white ones around it.
const QUIET_SHARE = 4 / 25;

export const TicketQr = memo(function TicketQr({ code, size, label }) {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCode
        value={code}
        size={size}
        ecl="Q"
        quietZone={size * QUIET_SHARE}
        color={PRINT.ink}
        backgroundColor={PRINT.paper}
      />
    </View>
  );
});
