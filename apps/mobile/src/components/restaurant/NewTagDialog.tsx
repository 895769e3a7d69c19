import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTextRules } from '../../hooks/form/useTextRules';
import { LIMITS } from '../../services/api/generatedLimits';
import { resolveTag } from '../../utils/tags';
import { Button } from '../Button';
import { FormTextField } from '../form/FormTextField';
import { Dialog } from '../overlay/Dialog';

const TAG_LIMITS = LIMITS.SaveRestaurantRequest.tags.items;

interface NewTagFormProps {
  onAdd(tag: string): void;
  onClose(): void;
}

export function NewTagDialog({
  isVisible,
  ...formProps
}: NewTagFormProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation('restaurantDetail');
  return (
    <Dialog isVisible={isVisible} onClose={formProps.onClose} title={t('tags.new')}>
      <NewTagForm {...formProps} />
    </Dialog>
  );
}

function NewTagForm({ onAdd, onClose }: NewTagFormProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const createRules = useTextRules();
  const form = useForm({ defaultValues: { tag: '' } });
  const submit = form.handleSubmit(({ tag }) => {
    onAdd(resolveTag(tag));
    onClose();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="tag"
        label={t('tags.new')}
        isLabelHidden
        rules={createRules(TAG_LIMITS)}
        characterLimit={TAG_LIMITS.maxLength}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common:add')} onPress={() => void submit()} />
      <Button label={t('common:cancel')} variant="neutral" onPress={onClose} />
    </>
  );
}
