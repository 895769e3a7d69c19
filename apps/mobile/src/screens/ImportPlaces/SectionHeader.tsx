import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { PressableArea } from '../../components/PressableArea';
import { Text } from '../../components/Text';
import { TextActionButton } from '../../components/TextActionButton';
import type { RowStatus } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { joinDetails } from '../../utils/text';
import { isSelectable, type ReviewRow } from './review';
import type { ImportReviewState } from './useImportReview';

interface SectionHeaderProps {
  status: RowStatus;
  rows: ReviewRow[];
  review: ImportReviewState;
}

export function SectionHeader({ status, rows, review }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const title = joinDetails([t(`review.sections.${status}`), String(rows.length)]);
  const isExpanded = review.expandedSections.has(status);
  const selectableRows = rows.filter(isSelectable);
  const hasSelection = selectableRows.some(({ index }) => review.selection.has(index));
  const canSelectAll = isExpanded && (status === 'ready' || status === 'other_city');

  return (
    <View style={styles.row}>
      <PressableArea
        label={title}
        aria-expanded={isExpanded}
        onPress={() => review.toggleSection(status)}
        style={styles.toggle}
      >
        <Text
          variant="labelStrong"
          color={isExpanded ? 'textSecondary' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={12} color="textSecondary" />
      </PressableArea>
      {canSelectAll && selectableRows.length > 0 && (
        <TextActionButton
          label={t(hasSelection ? 'review.clear' : 'review.selectAll')}
          color="primary"
          onPress={() => review.setSelected(selectableRows, !hasSelection)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  title: { flexShrink: 1 },
}));
