import { useTranslation } from 'react-i18next';
import { Page } from '../../components/molecules/Page.jsx';
import { WorkspaceTile } from '../../components/molecules/WorkspaceTile.jsx';

export function SwitcherScreen({ workspaces, onOpen }) {
  const { t } = useTranslation();
  return (
    <Page>
      {workspaces.map(({ role, icon }) => (
        <WorkspaceTile
          key={role}
          icon={icon}
          title={t(`roles.${role}.name`)}
          text={t(`roles.${role}.work`)}
          onPress={() => onOpen(role)}
        />
      ))}
    </Page>
  );
}
