import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { ICONS } from '../../core/icons.js';

export const Icon = memo(function Icon({ name, color, size = 20 }) {
  return <FontAwesomeIcon icon={ICONS[name]} color={color} size={size} />;
});
