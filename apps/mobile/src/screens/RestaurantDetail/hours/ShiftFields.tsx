import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useHoursFormatter } from '../../../hooks/restaurant/useHoursFormatter';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MAX_SHIFTS_PER_DAY } from '../../../utils/hours/weeklyHours';
import {
  ALL_DAY_SHIFT,
  EMPTY_SHIFT,
  isEmptyShift,
  parseShift,
  type ShiftDraft,
} from './hoursDraft';

const PLACEHOLDERS: ShiftDraft = { start: '11:30', end: '22:00' };

interface ShiftFieldsProps {
  shifts: ShiftDraft[];
  showsErrors: boolean;
  onChange(shifts: ShiftDraft[]): void;
}

export function ShiftFields({ shifts, showsErrors, onChange }: ShiftFieldsProps): ReactElement {
  const { t } = useTranslation('facts');
  const styles = useStyles();
  const { formatShift } = useHoursFormatter();

  function renderShift(draft: ShiftDraft, index: number): ReactElement {
    const shift = parseShift(draft);
    return (
      <View key={index} style={styles.shift}>
        <View style={styles.fields}>
          {(['start', 'end'] as const).map((name) => (
            <TextField
              key={name}
              label={t(`editor.${name}`)}
              value={draft[name]}
              placeholder={PLACEHOLDERS[name]}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              selectTextOnFocus
              onChangeText={(text) =>
                onChange(
                  shifts.map((other, at) => (at === index ? { ...draft, [name]: text } : other)),
                )
              }
              style={styles.field}
            />
          ))}
          <IconButton
            icon={faXmark}
            label={t('editor.removeShift')}
            variant="plain"
            onPress={() => onChange(shifts.filter((_shift, at) => at !== index))}
          />
        </View>
        {showsErrors && typeof shift === 'string' && !isEmptyShift(draft) && (
          <Text role="alert" variant="caption" color="error">
            {t(`editor.errors.${shift}`)}
          </Text>
        )}
        {typeof shift !== 'string' && (
          <Text variant="caption" color="textSecondary">
            {formatShift(shift)}
          </Text>
        )}
      </View>
    );
  }

  return (
    <>
      {shifts.map(renderShift)}
      <View style={styles.actions}>
        <Button
          label={t('editor.addShift')}
          icon={faPlus}
          variant="text"
          size="small"
          isDisabled={shifts.length >= MAX_SHIFTS_PER_DAY}
          onPress={() => onChange([...shifts, EMPTY_SHIFT])}
        />
        <Button
          label={t('hours.allDay')}
          variant="text"
          size="small"
          onPress={() => onChange([ALL_DAY_SHIFT])}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  shift: { gap: spacing.xs },
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
