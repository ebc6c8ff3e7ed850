import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Words } from '../../../components/atoms/Words.jsx';
import { StatusCard } from '../../../components/molecules/StatusCard.jsx';
import { Stepper } from '../../../components/molecules/Stepper.jsx';
import { RecordList } from '../../../components/organisms/RecordList.jsx';
import { addDays, mondayOf } from '../../../core/format.js';
import { useCachedRead } from '../../../hooks/useCachedRead.js';
import { useFormat, useToday } from '../../../hooks/useFormat.js';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  const [weeksAhead, setWeeksAhead] = useState(0);
  const week = addDays(mondayOf(today), 7 * weeksAhead);
  return (
    <RecordList
      read={useCachedRead('schedule', { week })}
      empty={t('schedule.empty')}
      header={
        <Stepper
          back={{ label: t('schedule.previous'), onPress: () => setWeeksAhead(weeksAhead - 1) }}
          on={{ label: t('schedule.next'), onPress: () => setWeeksAhead(weeksAhead + 1) }}
        >
          <Words bold centred>
            {t('schedule.week', { day: format.day(week) })}
          </Words>
        </Stepper>
      }
      renderItem={({ startsAt, endsAt, plate }) => (
        <StatusCard
          status={format.isoDay(startsAt) === today ? 'today' : undefined}
          title={format.weekday(startsAt)}
          lines={[`${format.time(startsAt)} – ${format.when(endsAt, startsAt)}`, plate]}
        />
      )}
    />
  );
}
