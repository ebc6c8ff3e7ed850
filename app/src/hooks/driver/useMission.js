import { nextStage } from '@fleet-ticketing/rules/stages';
import { useAction } from '../useAction.js';
import { useCachedRead } from '../useCachedRead.js';
import { useWork } from '../useWork.js';

// A stage cannot be taken back, so a double tap must not take two.
const REST_MS = 600;

export function useMission(id) {
  const { queue } = useWork();
  const read = useCachedRead('missions');
  const mission = read.data?.items.find((item) => item.id === id);
  const next = mission && nextStage(mission.stage);
  const add = (kind, payload) => queue.add({ kind, payload, note: { subject: mission.ref } });

  return {
    read,
    mission,
    next,
    advance: useAction(async () => {
      await add('mission.stage', { missionId: id, stage: next });
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }),
    addNote: (note) => add('mission.note', note),
  };
}
