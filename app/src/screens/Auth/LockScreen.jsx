import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/atoms/ActionButton.jsx';
import { AuthColumn } from '../../components/organisms/AuthColumn.jsx';
import { useLock } from '../../hooks/useBiometrics.js';
import { useUser } from '../../hooks/useWork.js';

export function LockScreen() {
  const { t } = useTranslation();
  const { unlock, withPassword } = useLock();
  return (
    <AuthColumn title={t('lock.title')} text={useUser().displayName}>
      <ActionButton icon="fingerprint" label={t('lock.unlock')} busy={unlock.busy} onPress={unlock.run} />
      <ActionButton kind="plain" label={t('lock.password')} onPress={withPassword.run} />
    </AuthColumn>
  );
}
