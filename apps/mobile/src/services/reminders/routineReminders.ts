import type { Reminder } from '../../device/types';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import { listOccurrences } from '../../utils/routines/occurrences';
import type { GroupResponse } from '../api/generatedApi';

/** A phone that never learns of a pause stops reminding after this many. */
const SCHEDULED_OCCURRENCE_COUNT = 5;

export function listRoutineReminders(
  { id: groupId, name, city, routines }: GroupResponse,
  language: Language,
  now: number,
): Reminder[] {
  const t = i18n.getFixedT(language, 'routines');
  return routines
    .filter(({ status }) => status === 'active')
    .flatMap((routine) =>
      listOccurrences(routine, city.timeZone, now, SCHEDULED_OCCURRENCE_COUNT)
        .filter(({ isSkipped }) => !isSkipped)
        .map(({ runTime }) => ({
          id: `reminder:${routine.id}:${runTime}`,
          timestamp: runTime,
          title: name,
          body: t(`reminder.${routine.action}`, { name: routine.name }),
          data: { groupId, target: 'chat' },
        })),
    );
}
