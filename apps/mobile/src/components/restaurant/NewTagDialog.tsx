import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTextRules } from '../../hooks/form/useTextRules';
import { LIMITS } from '../../services/api/generatedLimits';
import { splitTags } from '../../utils/tags';
import { Button } from '../Button';
import { FormTextField } from '../form/FormTextField';
import { Dialog } from '../overlay/Dialog';

const { items: TAG_LIMITS, maxItems: MAX_TAG_COUNT } = LIMITS.SaveRestaurantRequest.tags;

interface NewTagFormProps {
  freeTagCount: number;
  onAdd(tags: string[]): void;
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

function NewTagForm({ freeTagCount, onAdd, onClose }: NewTagFormProps): ReactElement {
  const { t } = useTranslation(['restaurantDetail', 'common']);
  const createRules = useTextRules();
  const form = useForm({ defaultValues: { tag: '' } });
  const submit = form.handleSubmit(({ tag }) => {
    onAdd(splitTags(tag));
    onClose();
  });

  function validateTags(text: string): string | undefined {
    const tags = splitTags(text);
    if (tags.length === 0) return t('common:required');
    if (tags.length > freeTagCount) return t('tags.limit', { max: MAX_TAG_COUNT });
    return tags.map(createRules(TAG_LIMITS).validate).find(Boolean);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="tag"
        label={t('tags.new')}
        isLabelHidden
        rules={{ validate: validateTags }}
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
