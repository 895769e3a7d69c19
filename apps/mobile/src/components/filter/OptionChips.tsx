import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../services/api/generatedLimits';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

interface OptionChipsProps<Option> {
  title: string;
  options: readonly Option[];
  /** Always shown, also if `options` no longer has one of them. */
  selectedOptions: readonly Option[];
  /** The options after these are behind a "more" chip. */
  collapsedCount?: number;
  getLabel(option: Option): string;
  onToggle(option: Option): void;
}

/** Renders nothing without an option. */
export function OptionChips<Option extends string | number>({
  title,
  options,
  selectedOptions,
  collapsedCount = Infinity,
  getLabel,
  onToggle,
}: OptionChipsProps<Option>): ReactElement | null {
  const { t } = useTranslation('filters');
  const [isExpanded, setIsExpanded] = useState(false);
  const allOptions = [...new Set([...options, ...selectedOptions])];
  const visibleOptions = allOptions.filter(
    (option, index) => isExpanded || index < collapsedCount || selectedOptions.includes(option),
  );
  const hiddenCount = allOptions.length - visibleOptions.length;
  const isFull = selectedOptions.length >= LIMITS.FilterCriteria.tags.maxItems;
  if (allOptions.length === 0) return null;

  return (
    <ChipGroup title={title}>
      {visibleOptions.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={selectedOptions.includes(option)}
          isDisabled={isFull && !selectedOptions.includes(option)}
          onPress={() => onToggle(option)}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={t('more', { hiddenCount })}
          trailingIcon={faChevronDown}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipGroup>
  );
}
