import { useTranslation } from 'react-i18next';
import { Words } from '../../../components/atoms/Words.jsx';
import { DetailRows } from '../../../components/molecules/DetailRows.jsx';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat } from '../../../hooks/useFormat.js';

export function RegisterScreen() {
  const { t } = useTranslation();
  const [format, read] = [useFormat(), useCachedRead('register')];
  const register = read.data;
  return (
    <RecordList
      read={read}
      empty={t('register.empty')}
      header={
        register ? (
          <DetailSection icon="register" title={t('register.balance', { day: format.day(register.day) })}>
            <Words size="display" testID="balance">
              {format.money(register.balance)}
            </Words>
            <DetailRows
              rows={register.byMethod.map(({ name, total }) => [format.method(name), format.money(total)])}
            />
          </DetailSection>
        ) : null
      }
      renderItem={({ amount, method, customerName, at }) => (
        <StatusCard
          title={format.money(amount)}
          lines={[`${customerName} · ${format.method(method)}`]}
          aside={format.time(at)}
        />
      )}
    />
  );
}
