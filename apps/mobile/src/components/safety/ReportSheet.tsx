import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSheetForm } from '../../hooks/form/useSheetForm';
import { useTextRules } from '../../hooks/form/useTextRules';
import type { CreateReportRequest, ReportReason } from '../../services/api/generatedApi';
import { LIMITS } from '../../services/api/generatedLimits';
import { useCreateReportMutation } from '../../services/api/moderationApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { CheckMark } from '../CheckMark';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { useToast } from '../overlay/ToastProvider';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

const DETAILS_LIMITS = LIMITS.CreateReportRequest.details;
const REASONS: ReportReason[] = [
  'harassment',
  'sexual_or_violent',
  'child_safety',
  'spam',
  'other',
];

export type ReportTarget = Omit<CreateReportRequest, 'reason' | 'details'>;

interface ReportSheetProps {
  groupId: string;
  target: ReportTarget;
  isVisible: boolean;
  onClose(): void;
}

/** Open it through `useReportSheet`. */
export function ReportSheet({ groupId, target, ...sheetProps }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const styles = useStyles();
  const showToast = useToast();
  const createRules = useTextRules();
  const [createReport] = useCreateReportMutation();
  const form = useSheetForm<{ reason: ReportReason | null; details: string }>(
    sheetProps.isVisible,
    { reason: null, details: '' },
  );
  const { field } = useController({ control: form.control, name: 'reason' });

  const submit = useFormSubmit(form, async ({ reason, details }) => {
    // The form's own error is beside the button, where a small screen still shows it.
    if (reason === null) return form.setError('root', { message: t('report.reasonRequired') });
    await createReport({ groupId, createReportRequest: { ...target, reason, details } }).unwrap();
    showToast({ message: t('report.sent') });
    sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t(`report.titles.${target.targetType}`)}
      message={t('report.message')}
      submitLabel={t('report.submit')}
      control={form.control}
      onSubmit={submit}
    >
      <View role="radiogroup" aria-label={t('report.reason')}>
        {REASONS.map((reason) => (
          <PressableArea
            key={reason}
            role="radio"
            label={t(`report.reasons.${reason}`)}
            aria-checked={reason === field.value}
            feedback="highlight"
            onPress={() => {
              form.clearErrors('root');
              field.onChange(reason);
            }}
            style={styles.reason}
          >
            <CheckMark isChecked={reason === field.value} />
            <Text style={styles.reasonLabel}>{t(`report.reasons.${reason}`)}</Text>
          </PressableArea>
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="details"
        label={t('report.details')}
        hint={t('report.optional')}
        rules={createRules(DETAILS_LIMITS)}
        characterLimit={DETAILS_LIMITS.maxLength}
        multiline
      />
    </FormSheet>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  reasonLabel: { flex: 1 },
}));
