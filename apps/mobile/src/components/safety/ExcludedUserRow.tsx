import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/request/useErrorToast';
import type { ExcludedUserResponse } from '../../services/api/generatedApi';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { useToast } from '../overlay/ToastProvider';

interface ExcludedUserRowProps {
  user: ExcludedUserResponse;
  action: 'unblock' | 'unbar';
  isLoading: boolean;
  send(): { unwrap(): Promise<unknown> };
}

export function ExcludedUserRow({
  user: { userId, displayName: name },
  action,
  isLoading,
  send,
}: ExcludedUserRowProps): ReactElement {
  const { t } = useTranslation('safety');
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function endExclusion(): void {
    send()
      .unwrap()
      .then(() => showToast({ message: t(`${action}.done`, { name }) }), showErrorToast);
  }

  return (
    <ListRow
      title={name}
      leading={<Avatar id={userId} name={name} />}
      action={
        <Button
          label={t(`${action}.confirm`)}
          accessibilityLabel={t(`${action}.action`, { name })}
          variant="tinted"
          size="small"
          isLoading={isLoading}
          onPress={endExclusion}
        />
      }
      hasSeparator
    />
  );
}
