import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../../components/InlineAlert';
import { useErrorToast } from '../../../hooks/request/useErrorToast';
import { useCancelEmailChangeMutation } from '../../../services/api/accountApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';

export function PendingEmailAlert({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const showErrorToast = useErrorToast();
  const [cancelEmailChange] = useCancelEmailChangeMutation();

  return (
    <InlineAlert
      tone="info"
      message={t('email.pending', { email })}
      action={{
        label: t('email.cancel'),
        onPress: () => void cancelEmailChange().unwrap().catch(showErrorToast),
      }}
      style={styles.alert}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ alert: { margin: spacing.sm } }));
