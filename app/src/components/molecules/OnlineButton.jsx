import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../atoms/ActionButton.jsx';
import { Words } from '../atoms/Words.jsx';

/** A button for something that only the server can do. Offline it is disabled, and says why. */
export function OnlineButton({ online, disabled, style, ...button }) {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <ActionButton disabled={disabled || !online} {...button} />
      {online ? null : (
        <Words size="small" bold muted centred>
          {t('common.needsConnection')}
        </Words>
      )}
    </View>
  );
}
