import { useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useLanguage } from '../../i18n/useLanguage';
import { fetchJson } from '../../services/api/fetchJson';
import { useAppDispatch } from '../../store/hooks';

interface CalendarExport {
  /** Opens the share sheet with the plan's iCalendar file. */
  exportPlan: () => Promise<void>;
  isExporting: boolean;
}

export function useCalendarExport(groupId: string, planId: string): CalendarExport {
  const dispatch = useAppDispatch();
  const { files } = useDevice();
  const language = useLanguage();
  const showErrorToast = useErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportPlan(): Promise<void> {
    setIsExporting(true);
    try {
      const url = `/groups/${groupId}/plans/${planId}/calendar`;
      const text = await dispatch(fetchJson<string>({ url, params: { language } }));
      await files.shareTextFile({ name: 'Forkroll.ics', mimeType: 'text/calendar', text });
    } catch (error) {
      showErrorToast(error, () => void exportPlan());
    }
    setIsExporting(false);
  }

  return { exportPlan, isExporting };
}
