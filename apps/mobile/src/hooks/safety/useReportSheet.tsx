import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/overlay/ActionSheet';
import { ReportSheet, type ReportTarget } from '../../components/safety/ReportSheet';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { useBlockAction } from './useBlockAction';

interface Author {
  id: string | null;
  name: string | null;
}

interface Reporting {
  openReport(target: ReportTarget): void;
  /** Report, and Block if `author` has an account. The user's own content gets neither. */
  listSafetyActions(target: ReportTarget, author?: Author): SheetAction[];
  /** The caller renders it. */
  reportSheet: ReactNode;
}

export function useReportSheet(groupId: string): Reporting {
  const { t } = useTranslation('safety');
  const userId = useAppSelector(selectUserId);
  const createBlockAction = useBlockAction();
  // The target stays after closing, for the exit transition. Until the first use there is no form.
  const [state, setState] = useState<{ target: ReportTarget; isVisible: boolean }>();
  const openReport = (target: ReportTarget): void => setState({ target, isVisible: true });

  return {
    openReport,
    listSafetyActions: (target, author) => {
      if (author?.id === userId) return [];
      const label = t(`report.titles.${target.targetType}`);
      const reportAction = { label, icon: faFlag, onPress: () => openReport(target) };
      return author?.id && author.name
        ? [reportAction, createBlockAction({ userId: author.id, displayName: author.name })]
        : [reportAction];
    },
    reportSheet: state && (
      <ReportSheet
        groupId={groupId}
        {...state}
        onClose={() => setState({ ...state, isVisible: false })}
      />
    ),
  };
}
