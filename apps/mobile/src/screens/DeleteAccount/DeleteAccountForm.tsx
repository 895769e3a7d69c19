import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '../../components/account/CurrentPasswordField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/form/FormError';
import { useConfirm } from '../../components/overlay/DialogProvider';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useAppDispatch } from '../../store/hooks';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { deleteAccount } from './deleteAccount';

export function DeleteAccountForm(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const form = useForm({ defaultValues: { password: '' } });

  async function confirmDeletion(values: { password: string }): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
      icon: faTrash,
    });
    if (isConfirmed) await dispatch(deleteAccount(values));
  }

  const submit = useFormSubmit(form, confirmDeletion, { wrong_password: 'password' });

  return (
    <Card style={styles.card}>
      <CurrentPasswordField
        control={form.control}
        description={t('deleteAccount.passwordDescription')}
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button
        variant="destructive"
        label={t('deleteAccount.title')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ card: { gap: spacing.lg } }));
