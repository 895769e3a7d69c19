import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBackHandler } from '../../hooks/device/useBackHandler';
import { useConfirmDiscard } from '../../hooks/form/useConfirmDiscard';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import type { GroupResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { NameSheet } from './NameSheet';
import type { ReviewItem, ReviewRow } from './review';
import { ReviewRowView } from './ReviewRowView';
import { ReviewSummary } from './ReviewSummary';
import { SectionHeader } from './SectionHeader';
import type { ImportPreview } from './useImportPreview';
import { useImportReview } from './useImportReview';
import { useSaveImport } from './useSaveImport';

interface ImportReviewProps {
  group: GroupResponse;
  preview: ImportPreview;
  onBack(): void;
  onShowGuide(): void;
  onSaved(): void;
}

/** The second step: the rows by status, and the choice of which to save. */
export function ImportReview({
  group,
  preview,
  onBack,
  onShowGuide,
  onSaved,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();
  const getErrorMessage = useErrorMessage();
  const review = useImportReview(preview);
  const { saveImport, isSaving, error } = useSaveImport(group.id, review.selectedRows, onSaved);
  const [namedRow, setNamedRow] = useState<ReviewRow | null>(null);
  useBackHandler(useIsFocused(), goBack);

  const count = review.selectedRows.length;
  const excessCount = count - preview.freeSlotCount;

  async function goBack(): Promise<void> {
    if (!review.hasEdits || (await confirmDiscard())) onBack();
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    if (item.type === 'header') return <SectionHeader {...item} review={review} />;
    const { row } = item;
    const isSelected = review.selection.has(row.index);
    return (
      <ReviewRowView
        groupId={group.id}
        row={row}
        isSelected={isSelected}
        onToggle={() => review.setSelected([row], !isSelected)}
        onName={preview.rows[row.index]?.place.name === null ? () => setNamedRow(row) : undefined}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={goBack} />
      <OfflineBanner />
      <FlashList
        data={review.items}
        keyExtractor={(item) => (item.type === 'header' ? item.status : String(item.row.index))}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ReviewSummary preview={preview} review={review} onShowGuide={onShowGuide} />
        }
      />
      <View style={styles.footer}>
        {excessCount > 0 && (
          <InlineAlert tone="warning" message={t('review.overLimit', { excessCount })} />
        )}
        {error !== undefined && <InlineAlert message={getErrorMessage(error)} />}
        <Button
          label={count > 0 ? t('review.save', { count }) : t('review.choose')}
          isDisabled={count === 0 || excessCount > 0}
          isLoading={isSaving}
          onPress={() => void saveImport()}
        />
      </View>
      <NameSheet
        row={namedRow}
        city={group.city}
        onName={review.nameRow}
        onClose={() => setNamedRow(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: 10, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
}));
