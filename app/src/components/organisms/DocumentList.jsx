import { useTranslation } from 'react-i18next';
import { DOCUMENT_NOTICE_DAYS } from '@fleet-ticketing/rules/documents';
import { addDays } from '../../core/format.js';
import { Words } from '../atoms/Words.jsx';
import { DetailSection } from '../molecules/DetailSection.jsx';
import { StatusCard } from '../molecules/StatusCard.jsx';

function statusOf(expiresOn, today) {
  if (!expiresOn || expiresOn > addDays(today, DOCUMENT_NOTICE_DAYS)) return 'valid';
  return expiresOn < today ? 'expired' : 'expiring';
}

/** A vehicle's or a driver's few documents, each with its expiry. */
export function DocumentList({ icon = 'document', title, docs, today, format }) {
  const { t } = useTranslation();
  return (
    <DetailSection icon={icon} title={title ?? t('documents.title')}>
      {docs.length === 0 ? <Words muted>{t('documents.empty')}</Words> : null}
      {docs.map(({ name, expiresOn }) => (
        <StatusCard
          key={name}
          title={name}
          status={statusOf(expiresOn, today)}
          lines={[
            expiresOn ? t('documents.expires', { day: format.day(expiresOn) }) : t('documents.noExpiry'),
          ]}
        />
      ))}
    </DetailSection>
  );
}
