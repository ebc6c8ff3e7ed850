import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { STAGES } from '@fleet-ticketing/rules/stages';
import { layout } from '../../styles/layout.js';
import { Icon } from '../atoms/Icon.jsx';
import { Words } from '../atoms/Words.jsx';

/** A mission's stages, ticked as far as it has come. */
export function StageList({ stage }) {
  const { t } = useTranslation();
  const { tones, colors } = useTheme();
  return STAGES.map((name, index) => {
    const reached = index <= STAGES.indexOf(stage);
    return (
      <View key={name} style={layout.row}>
        <Icon name={reached ? 'valid' : 'clock'} color={reached ? tones.success.ink : colors.outline} />
        <Words bold={name === stage} muted={!reached} style={layout.fill}>
          {t(`status.${name}`)}
        </Words>
      </View>
    );
  });
}
