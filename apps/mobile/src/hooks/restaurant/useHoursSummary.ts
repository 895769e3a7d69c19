import {
  getOpeningStatus,
  type HoursCity,
  type OpeningState,
} from '../../utils/hours/openingStatus';
import { useCurrentMinute } from '../time/useCurrentMinute';
import { useHoursFormatter } from './useHoursFormatter';

export interface HoursSummary {
  state: OpeningState;
  /** "Open until 11 PM". Null if the state is unknown. */
  text: string | null;
}

/** Describes `hours` at `instant`, by default now. */
export function useHoursSummary(
  hours: string | null | undefined,
  city: HoursCity | undefined,
  instant?: number,
): HoursSummary {
  const now = useCurrentMinute();
  const { formatStatus } = useHoursFormatter();
  if (!city) return { state: 'unknown', text: null };
  const status = getOpeningStatus(hours, city, instant ?? now);
  return { state: status.state, text: formatStatus(status) };
}
