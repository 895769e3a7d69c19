/** The only place that computes the device's reminders. */

import type { Reminder } from '../../device/types';
import { NAME_FIELDS } from '../../hooks/group/useCityName';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/cityTime';
import { isAttending, type GroupPlan } from '../../utils/plans/agenda';
import { createPlanTimeFormatter } from '../../utils/plans/planTimeFormatter';
import { getFullName } from '../../utils/restaurantName';
import { joinDetails } from '../../utils/text';
import type { AccountResponse, GroupResponse } from '../api/generatedApi';
import { listRoutineReminders } from './routineReminders';

export interface ReminderSources {
  account: Pick<AccountResponse, 'notifyPlans'>;
  groups: GroupResponse[];
  language: Language;
}

const START_LEAD_MS = MINUTES_PER_HOUR * MS_PER_MINUTE;
const OUTCOME_DELAY_MS = 2 * MINUTES_PER_HOUR * MS_PER_MINUTE;

function listPlanReminders({ group, plan }: GroupPlan, language: Language): Reminder[] {
  if (plan.ownStatus === 'declined') return [];
  const t = i18n.getFixedT(language, 'plan');
  const startTime = Date.parse(plan.startsAt);
  const name = plan.restaurant && getFullName(plan.restaurant);

  // No notification has such an id, so none replaces a displayed reminder.
  const createReminder = (timestamp: number, body: string): Reminder => ({
    id: `reminder:${plan.id}:${timestamp}`,
    timestamp,
    title: group.name,
    body,
    data: { groupId: group.id, target: 'plan', planId: plan.id },
  });

  const zone = { timeZone: group.city.timeZone, cityName: group.city[NAME_FIELDS[language]] };
  const timestamp = startTime - START_LEAD_MS;
  const time = createPlanTimeFormatter(language, zone, timestamp).formatRelative(startTime);
  const question = plan.ownStatus !== 'going' && t('rsvp.question');
  const reminders = [createReminder(timestamp, joinDetails([time, name, question]))];
  if (name && isAttending(plan)) {
    reminders.push(createReminder(startTime + OUTCOME_DELAY_MS, t('reminder.outcome', { name })));
  }
  return reminders;
}

/** Includes past reminders, which the adapter ignores. */
export function listReminders({ account, groups, language }: ReminderSources): Reminder[] {
  if (!account.notifyPlans) return [];
  return groups.flatMap((group) => [
    ...group.plans.flatMap((plan) => listPlanReminders({ group, plan }, language)),
    ...listRoutineReminders(group, language, Date.now()),
  ]);
}
