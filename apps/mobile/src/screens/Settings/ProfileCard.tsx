import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { Text } from '../../components/Text';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useTextRules } from '../../hooks/form/useTextRules';
import { useUpdateAccountMutation } from '../../services/api/accountApi';
import type { AccountResponse } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';

const NAME_LIMITS = LIMITS.UpdateAccountRequest.displayName;

export function ProfileCard({ user }: { user: AccountResponse }): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const showToast = useToast();
  const createRules = useTextRules();
  const [updateAccount] = useUpdateAccountMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useForm({ defaultValues: { displayName: user.displayName } });

  const submit = useFormSubmit(form, async (updateAccountRequest) => {
    await updateAccount({ updateAccountRequest }).unwrap();
    setIsSheetVisible(false);
    showToast({ message: t('profile.saved') });
  });

  function openSheet(): void {
    form.reset({ displayName: user.displayName });
    setIsSheetVisible(true);
  }

  return (
    <Card isPadded={false}>
      <ListRow
        title={user.displayName}
        label={t('profile.label', { name: user.displayName, email: user.email })}
        leading={<Avatar id={user.id} name={user.displayName} size={48} />}
        hasChevron
        onPress={openSheet}
      >
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {user.email}
        </Text>
      </ListRow>
      <FormSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('profile.title')}
        control={form.control}
        onSubmit={submit}
      >
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('account:displayName')}
          description={t('account:displayNameDescription')}
          rules={createRules(NAME_LIMITS)}
          characterLimit={NAME_LIMITS.maxLength}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </FormSheet>
    </Card>
  );
}
