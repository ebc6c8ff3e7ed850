import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../core/theme.js';
import { mapObstacle, NativeMap } from '../../services/device/NativeMap';
import { Notice } from '../molecules/Notice.jsx';

// The map reports no failure of its tiles, so their not coming is the only sign.
const TILES_WITHIN_MS = 12_000;

/** A map of `points`, or why there is none. What stands beside it never depends on it. */
export function MapPanel({ points }) {
  const { t } = useTranslation();
  const obstacle = mapObstacle() ?? (points.length === 0 ? 'noPositions' : null);
  const [tiles, setTiles] = useState('loading');
  useEffect(() => {
    const timer = !obstacle && tiles === 'loading' && setTimeout(() => setTiles('failed'), TILES_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [obstacle, tiles]);

  if (obstacle || tiles === 'failed') return <Notice tone="info" text={t(`map.${obstacle ?? 'noTiles'}`)} />;
  return (
    <View style={styles.frame}>
      <NativeMap points={points} style={StyleSheet.absoluteFill} onLoaded={() => setTiles('loaded')} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 240, borderRadius: RADIUS, overflow: 'hidden' } });
