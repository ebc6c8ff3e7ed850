import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/molecules/Page.jsx';
import { DocumentList } from '../../../components/organisms/DocumentList.jsx';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat, useToday } from '../../../hooks/useFormat.js';

export function MyFileScreen() {
  const { t } = useTranslation();
  const [format, today, read] = [useFormat(), useToday(), useCachedRead('ownFile')];
  if (!read.data) return <Page read={read} />;
  const { name, licenceNumber, licenceExpiresOn, docs } = read.data;
  const licence =
    licenceNumber || licenceExpiresOn ? [{ name: licenceNumber ?? name, expiresOn: licenceExpiresOn }] : [];
  return (
    <Page read={read}>
      <DocumentList
        icon="driver"
        title={t('documents.licence', { name })}
        docs={licence}
        today={today}
        format={format}
      />
      <DocumentList docs={docs} today={today} format={format} />
    </Page>
  );
}
