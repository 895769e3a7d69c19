import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useLazyGetInvitedGroupQuery } from '../../services/api/joiningApi';
import { parseInviteCode } from '../../utils/inviteCode';
import { Button } from '../Button';
import { FormError } from '../form/FormError';
import { FormTextField } from '../form/FormTextField';
import { Sheet } from '../overlay/Sheet';

interface InviteCodeSheetProps {
  isVisible: boolean;
  onClose(): void;
  /** Called with a code that belongs to a group. */
  onFound(inviteCode: string): void;
}

/** The form's state is outside the sheet, so closing it keeps the typed text. */
export function InviteCodeSheet({
  isVisible,
  onClose,
  onFound,
}: InviteCodeSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const [getInvitedGroup] = useLazyGetInvitedGroupQuery();
  const form = useForm({ defaultValues: { text: '' } });

  const submit = useFormSubmit(
    form,
    async ({ text }) => {
      const code = parseInviteCode(text);
      if (code === null) return form.setError('text', { message: t('code.malformed') });
      await getInvitedGroup({ code }).unwrap();
      form.reset();
      onClose();
      onFound(code);
    },
    { invite_not_found: 'text' },
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('join.enterCode')}
      message={t('code.message')}
      footer={
        <Button label={t('code.submit')} isLoading={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t('code.label')}
        placeholder="ABCD 2345"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
