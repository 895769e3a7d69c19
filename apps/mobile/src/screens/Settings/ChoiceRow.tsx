import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/overlay/ActionSheet';
import { SettingsRow } from '../../components/SettingsRow';
import type { Hue } from '../../theme/colors';

interface ChoiceRowProps<Value extends string> {
  label: string;
  icon: IconDefinition;
  hue: Hue;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  options,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SettingsRow {...rowProps} value={options[value]} onPress={() => setIsSheetVisible(true)} />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={rowProps.label}
        actions={(Object.keys(options) as Value[]).map((option) => ({
          label: options[option],
          isSelected: option === value,
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}
