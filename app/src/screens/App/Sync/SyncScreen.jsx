import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { Words } from '../../../components/atoms/Words.jsx';
import { DetailRows } from '../../../components/molecules/DetailRows.jsx';
import { Notice } from '../../../components/molecules/Notice.jsx';
import { Placeholder } from '../../../components/molecules/Placeholder.jsx';
import { Sheet } from '../../../components/molecules/Sheet.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { SwipeRow } from '../../../components/organisms/SwipeRow.jsx';
import { explain } from '../../../core/i18n.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSyncCentre } from '../../../hooks/useQueue.js';
import { layout } from '../../../styles/layout.js';
import { describeOperation } from './describeOperation.js';

const reasonOf = ({ refusal, rejectReason }) =>
  refusal && explain({ ...refusal, message: rejectReason, status: 409 });

export function SyncScreen() {
  const { t } = useTranslation();
  const [format, now] = [useFormat(), useNow()];
  const { sections, retry, dismiss } = useSyncCentre();
  const [viewed, setViewed] = useState(null);

  /** A row's buttons, in the order of a swipe to the right and a swipe to the left. */
  const actionsOf = (row) =>
    ({
      rejected: [
        { label: t('sync.view'), icon: 'show', tone: 'brand', onPress: () => setViewed(row) },
        { label: t('sync.dismiss'), icon: 'close', tone: 'danger', onPress: () => dismiss(row) },
      ],
      pending: [
        { label: t('sync.retry'), icon: 'retry', tone: 'brand', busy: retry.busy, onPress: retry.run },
      ],
      confirmed: [],
    })[row.state];

  function renderItem({ item: row }) {
    const { title, rows } = describeOperation(row, t, format);
    const actions = actionsOf(row);
    const tries =
      row.state === 'pending' &&
      (row.attempts ? t('sync.tries', { count: row.attempts }) : t('sync.waiting'));
    const card = (
      <StatusCard
        status={row.state}
        title={title}
        lines={[rows.map(([, value]) => value).join(' · '), reasonOf(row), tries]}
        aside={format.when(row.createdAt, now)}
      >
        {actions.length > 0 ? (
          <View style={layout.buttons}>
            {actions.map(({ label, icon, busy, onPress }) => (
              <ActionButton
                key={icon}
                kind="outlined"
                label={label}
                icon={icon}
                busy={busy}
                onPress={onPress}
                style={layout.grow}
              />
            ))}
          </View>
        ) : null}
      </StatusCard>
    );
    if (actions.length === 0) return card;
    return (
      <SwipeRow toRight={actions[0]} toLeft={actions.at(-1)}>
        {card}
      </SwipeRow>
    );
  }

  const detail = viewed && describeOperation(viewed, t, format);
  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={(row) => row.id}
        renderItem={renderItem}
        renderSectionHeader={({ section }) => (
          <Words role="heading" bold muted>{`${t(`sync.${section.state}`)} (${section.data.length})`}</Words>
        )}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        contentContainerStyle={layout.column}
        ListEmptyComponent={<Placeholder icon="sync" text={t('sync.empty')} />}
      />
      {viewed ? (
        <Sheet title={detail.title} onDismiss={() => setViewed(null)}>
          <Notice title={t('status.rejected')} text={reasonOf(viewed)} />
          <DetailRows rows={[[t('common.time'), format.dateTime(viewed.createdAt)], ...detail.rows]} />
          <ActionButton label={t('common.ok')} onPress={() => setViewed(null)} />
        </Sheet>
      ) : null}
    </>
  );
}
