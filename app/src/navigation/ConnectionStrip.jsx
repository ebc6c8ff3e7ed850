import { useTranslation } from 'react-i18next';
import { Strip } from '../components/molecules/Strip.jsx';
import { useConnectionStrip } from '../hooks/useConnectionStrip.js';

const LOOKS = { offline: { tone: 'danger', icon: 'offline' }, back: { tone: 'success', icon: 'online' } };

export function ConnectionStrip() {
  const { t } = useTranslation();
  const state = useConnectionStrip();
  return state ? <Strip {...LOOKS[state]} text={t(`connection.${state}`)} /> : null;
}
