import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { missionNote } from '@fleet-ticketing/rules/schemas';
import { ActionButton } from '../../../components/atoms/ActionButton.jsx';
import { Words } from '../../../components/atoms/Words.jsx';
import { DetailSection } from '../../../components/molecules/DetailSection.jsx';
import { Page } from '../../../components/molecules/Page.jsx';
import { Placeholder } from '../../../components/molecules/Placeholder.jsx';
import { StageList } from '../../../components/molecules/StageList.jsx';
import { FormSheet } from '../../../components/organisms/FormSheet.jsx';
import { MapPanel } from '../../../components/organisms/MapPanel.jsx';
import { useMission } from '../../../hooks/driver/useMission.js';
import { useFormat } from '../../../hooks/useFormat.js';

export function MissionScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { read, mission, next, advance, addNote } = useMission(route.params.id);
  const [noting, setNoting] = useState(false);
  if (!mission) return <Page read={read}>{read.data ? <Placeholder text={t('mission.gone')} /> : null}</Page>;

  const points = ['pickup', 'dropoff'].map((id) => ({ ...mission[id], id, title: mission[id].label }));
  return (
    <Page
      read={read}
      footer={
        next && <ActionButton large label={t('mission.next')} resting={advance.busy} onPress={advance.run} />
      }
    >
      <DetailSection
        icon="mission"
        title={mission.ref}
        rows={[
          [t('mission.stage'), t(`status.${mission.stage}`)],
          [t('common.time'), format.dateTime(mission.scheduledAt)],
          [t('vehicle.title'), mission.plate],
          ...points.map(({ id, label }) => [t(`mission.${id}`), label]),
        ]}
      >
        <MapPanel points={points} />
      </DetailSection>
      <DetailSection icon="check" title={t('mission.stages')}>
        <StageList stage={mission.stage} />
      </DetailSection>
      <DetailSection icon="note" title={t('mission.notes')}>
        {mission.notes.map((note, index) => (
          <Words key={index}>{note}</Words>
        ))}
        <ActionButton
          kind="outlined"
          icon="add"
          label={t('mission.addNote')}
          onPress={() => setNoting(true)}
        />
      </DetailSection>
      {noting ? (
        <FormSheet
          title={t('mission.addNote')}
          text={t('mission.noteText')}
          schema={missionNote}
          initial={{ missionId: mission.id, note: '' }}
          fields={[{ name: 'note', label: t('common.note'), type: 'note' }]}
          submit={{ label: t('common.save') }}
          onSubmit={addNote}
          onClose={() => setNoting(false)}
        />
      ) : null}
    </Page>
  );
}
