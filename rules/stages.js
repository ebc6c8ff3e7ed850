/** A mission's stages in order. "cancelled" stands outside it and is set only by the server. */
export const STAGES = ['assigned', 'en_route', 'on_site', 'in_progress', 'completed'];

/** The stage after this one, or null for a mission that is over. */
export function nextStage(stage) {
  return STAGES.includes(stage) ? (STAGES[STAGES.indexOf(stage) + 1] ?? null) : null;
}
