import { useTranslation } from 'react-i18next';
import { Question } from '../../components/molecules/Question.jsx';
import { useBiometrics } from '../../hooks/useBiometrics.js';

export function BiometricOffer() {
  const { t } = useTranslation();
  const { offered, set } = useBiometrics();
  if (!offered) return null;
  return (
    <Question
      title={t('lock.setting')}
      text={t('lock.offer')}
      yes={{ label: t('lock.turnOn'), busy: set.busy, onPress: () => set.run(true) }}
      no={{ label: t('lock.notNow'), onPress: () => set.run(false) }}
    />
  );
}
