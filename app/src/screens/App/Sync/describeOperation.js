import { verdictName } from '../../../styles/statusTones.js';

/** For each kind of operation, what it says as `[label, value]` rows. */
const DETAILS = {
  'cash.movement': ({ type, amount, note }, { t, format }) => [
    [t('cash.type'), t(`status.${type}`)],
    [t('common.amount'), format.money(amount)],
    [t('common.note'), note],
  ],
  'ticket.check': ({ result }, { t, note }) => [
    [t('titles.SoldTicket'), note.number && `TK${note.number}`],
    [t('sync.shown'), t(`status.${verdictName({ result, unverified: note.unverified })}`)],
  ],
  'shift.start': consent,
  'shift.consent': consent,
  'shift.end': () => [],
  'driver.availability': ({ availability }, { t }) => [
    [t('shift.availability'), t(`availability.${availability}`)],
  ],
  'mission.stage': ({ stage }, { t, note }) => [
    [t('titles.Mission'), note.subject],
    [t('mission.stage'), t(`status.${stage}`)],
  ],
  'mission.note': (payload, { t, note }) => [
    [t('titles.Mission'), note.subject],
    [t('common.note'), payload.note],
  ],
  'position.sample': (payload, { t, count }) => [[t('sync.samplesLabel'), t('sync.samples', { count })]],
  'rental.checkOut': handOver,
  'rental.checkIn': handOver,
};

function consent({ trackingConsent }, { t }) {
  return [[t('tracking.title'), t(trackingConsent ? 'tracking.shared' : 'tracking.notShared')]];
}

function handOver({ mileageKm, fuel, damageNotes }, { t, format, note }) {
  return [
    [t('vehicle.plate'), note.subject],
    [t('vehicle.mileage'), format.km(mileageKm)],
    [t('rental.fuel'), `${fuel}/8`],
    [t('rental.damage'), damageNotes],
  ];
}

/** A row of the Sync centre in words: its `title` and its `rows`. */
export function describeOperation({ kind, payload, note, ids }, t, format) {
  const rows = DETAILS[kind](payload, { t, format, note, count: ids.length }).filter(([, value]) => value);
  return { title: t(`kinds.${kind}`), rows };
}
