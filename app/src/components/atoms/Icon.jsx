import { config } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { ICONS } from '../../core/icons.js';

// In a browser the library would add a style sheet that these icons do not use.
config.autoAddCss = false;

export const Icon = memo(function Icon({ name, color, size = 20 }) {
  return <FontAwesomeIcon icon={ICONS[name]} color={color} size={size} />;
});
