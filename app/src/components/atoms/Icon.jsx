import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { ICONS } from '../../core/icons.js';

export const Icon = memo(function Icon({ name, color, size = 20 }) {
  return <FontAwesomeIcon icon={ICONS[name]} color={color} size={size} />;
});

/** Makes Paper's controls draw our icons, by our names. */
export const paperSettings = {
  icon: ({ name, color, size }) => <Icon name={name} color={color} size={size * 0.85} />,
};
