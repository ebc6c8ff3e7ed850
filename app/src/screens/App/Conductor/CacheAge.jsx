import { useTranslation } from 'react-i18next';
import { Words } from '../../../components/atoms/Words.jsx';
import { useCacheState } from '../../../hooks/conductor/useScanner.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';

/** How much the phone can check with no network, and how old that knowledge is. */
export function CacheAge({ serviceId }) {
  const { t } = useTranslation();
  const [format, now] = [useFormat(), useNow(5000)];
  const { count, at } = useCacheState(serviceId);
  return (
    <Words size="small" muted centred testID="cache-age">
      {at === null ? t('check.cacheNever') : t('check.cache', { count, age: format.age(now - at) })}
    </Words>
  );
}
