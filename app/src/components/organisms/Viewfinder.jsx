import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PRINT } from '../../core/palette.js';
import { RADIUS } from '../../core/theme.js';
import { CameraPreview, scannedText } from '../../services/device/camera.js';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { IconAction } from '../atoms/IconAction.jsx';
import { Notice } from '../molecules/Notice.jsx';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** The camera with its torch, or why there is none. */
export function Viewfinder({ camera: { state, torch, toggleTorch, onBroken, mend }, onSeen }) {
  const { t } = useTranslation();
  const { brand } = useTheme();
  const { height } = useWindowDimensions();

  if (state !== 'granted' && state !== 'waiting') {
    return (
      <Notice tone="warning" title={t(`camera.${state}`)} text={t('camera.typeInstead')}>
        <ActionButton
          kind="outlined"
          icon="camera"
          label={t(state === 'blocked' ? 'camera.settings' : 'camera.ask')}
          onPress={mend}
        />
      </Notice>
    );
  }

  return (
    <View style={[styles.frame, { height: Math.max(150, Math.min(height - 530, 320)) }]}>
      {state === 'granted' ? (
        <CameraPreview
          testID="camera"
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={(scan) => onSeen(scannedText(scan))}
          onMountError={onBroken}
        />
      ) : null}
      <View style={[styles.aim, { borderColor: brand.gold }]} />
      <IconAction
        icon="torch"
        role="switch"
        aria-checked={torch}
        label={t('camera.torch')}
        color={torch ? brand.onGold : brand.onNavy}
        onPress={toggleTorch}
        style={[styles.torch, { backgroundColor: torch ? brand.gold : brand.navy }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: PRINT.ink,
    alignItems: 'center',
    justifyContent: 'center',
  },
  aim: { height: '76%', aspectRatio: 1, borderWidth: 3, borderRadius: RADIUS, pointerEvents: 'none' },
  torch: { position: 'absolute', right: 8, bottom: 8, width: 56, height: 56 },
});
