import { useTranslation } from 'react-i18next';
import { signIn } from '@fleet-ticketing/rules/schemas';
import { ActionButton } from '../../components/atoms/ActionButton.jsx';
import { Notice } from '../../components/molecules/Notice.jsx';
import { AuthColumn } from '../../components/organisms/AuthColumn.jsx';
import { Form } from '../../components/organisms/Form.jsx';
import { explain } from '../../core/i18n.js';
import { useSignIn } from '../../hooks/useGettingIn.js';

export function SignInScreen({ company }) {
  const { t } = useTranslation();
  const { expiredEmail, ssoFailure, withPassword, withSso, changeCompany } = useSignIn(company);
  return (
    <AuthColumn title={company.name} text={t('signIn.text')}>
      {expiredEmail ? <Notice tone="warning" text={t('signIn.expired')} /> : null}
      <Form
        schema={signIn}
        initial={{ companyId: company.id, email: expiredEmail ?? '', password: '' }}
        fields={[
          { name: 'email', label: t('common.email'), type: 'email' },
          { name: 'password', label: t('signIn.password'), type: 'password' },
        ]}
        submit={{ label: t('signIn.submit') }}
        onSubmit={withPassword}
      />
      {ssoFailure ? <Notice text={explain(ssoFailure)} /> : null}
      {company.singleSignOn ? (
        <ActionButton kind="outlined" label={t('signIn.sso')} busy={withSso.busy} onPress={withSso.run} />
      ) : null}
      <ActionButton kind="plain" label={t('signIn.changeCompany')} onPress={changeCompany.run} />
    </AuthColumn>
  );
}
