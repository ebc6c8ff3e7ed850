import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { Words } from '../atoms/Words.jsx';
import { Choices } from '../molecules/Choices.jsx';

/** The paper that Print lays the receipt out for. */
export function PaperChoice({ receipt: { print, paper, papers, choosePaper } }) {
  const { t } = useTranslation();
  if (!print) return null;
  return (
    <View style={layout.stack}>
      <Words size="small" muted>
        {t('receipt.paper')}
      </Words>
      <Choices
        label={t('receipt.paper')}
        options={papers.map((value) => ({ value, label: t(`receipt.${value}`) }))}
        value={paper}
        onChange={choosePaper}
      />
    </View>
  );
}
