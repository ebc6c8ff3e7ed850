import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { layout } from '../../styles/layout.js';
import { STATUS_TONES, verdictName } from '../../styles/statusTones.js';
import { Icon } from '../atoms/Icon.jsx';
import { Words } from '../atoms/Words.jsx';

/** One of the last few checks. */
export const ScanRow = memo(function ScanRow({ scan, format }) {
  const { t } = useTranslation();
  const name = verdictName(scan);
  const { ink } = useTheme().tones[STATUS_TONES[name]];
  return (
    <View style={layout.row}>
      <Icon name={name} color={ink} />
      <View style={[layout.wrap, layout.fill]}>
        <Words
          style={layout.wordy}
        >{`${scan.serial}. ${t(`status.${name}`)}${scan.ticket ? ` · TK${scan.number}` : ''}`}</Words>
        <Words size="small" muted>
          {format.exactTime(scan.at)}
        </Words>
      </View>
    </View>
  );
});
