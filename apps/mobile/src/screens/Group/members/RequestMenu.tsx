import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '../../../components/overlay/MenuButton';
import { useBarAction } from '../../../hooks/safety/useBarAction';
import { useReportSheet } from '../../../hooks/safety/useReportSheet';
import type { JoinRequestResponse } from '../../../services/api/generatedApi';

interface RequestMenuProps {
  groupId: string;
  request: JoinRequestResponse;
}

export function RequestMenu({ groupId, request }: RequestMenuProps): ReactElement {
  const { t } = useTranslation('members');
  const { listSafetyActions, reportSheet } = useReportSheet(groupId);
  const barAction = useBarAction(groupId, request, 'requester');
  const { userId: id, displayName: name } = request;

  return (
    <>
      <MenuButton
        label={t('options', { name })}
        title={name}
        actions={[
          ...listSafetyActions({ targetType: 'member', targetId: id }, { id, name }),
          barAction,
        ]}
      />
      {reportSheet}
    </>
  );
}
