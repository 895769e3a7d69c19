import moment from 'moment';
import type { ReactElement } from 'react';

import { MOMENT_LOCALES } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import { MS_PER_MINUTE } from '../../utils/cityTime';
import { SlotStrip, type SlotStripProps, type SlotText } from './SlotStrip';

/** Its values are minutes after midnight. A time that is wider than its slot wraps. */
export function TimeSlotStrip(props: Omit<SlotStripProps<number>, 'describeValue'>): ReactElement {
  const locale = MOMENT_LOCALES[useLanguage()];

  function describeMinute(minute: number): SlotText {
    const time = moment.utc(minute * MS_PER_MINUTE);
    return { title: time.locale(locale).format('LT') };
  }

  return <SlotStrip {...props} describeValue={describeMinute} />;
}
