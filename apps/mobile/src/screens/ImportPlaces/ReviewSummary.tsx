import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconTile } from '../../components/IconTile';
import { InlineAlert } from '../../components/InlineAlert';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { joinDetails } from '../../utils/text';
import { collectListNames } from './review';
import type { ImportPreview } from './useImportPreview';
import type { ImportReviewState } from './useImportReview';

interface ReviewSummaryProps {
  preview: ImportPreview;
  review: ImportReviewState;
  onShowGuide(): void;
}

/** The source, what concerns all of its rows, and a switch for each list in an archive. */
export function ReviewSummary({ preview, review, onShowGuide }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation(['imports', 'errors', 'common']);
  const styles = useStyles();
  const { rows, fileName, freeSlotCount } = preview;
  const listNames = useMemo(() => collectListNames(rows), [rows]);
  const placeCount = rows.filter(({ status }) => status !== 'skipped').length;
  const readyCount = rows.filter(({ status }) => status === 'ready').length;
  const hasAllLists = review.excludedLists.size === 0;
  const sourceName = listNames.length === 1 ? listNames[0] : fileName;

  return (
    <View style={styles.container}>
      <Card style={[styles.card, styles.inset]}>
        <IconTile icon={fileName === null ? faPaste : faFileLines} hue="green" size={40} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {fileName === null ? t('review.pasted') : sourceName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([t('common:placeCount', { count: placeCount }), t('review.notesPrivate')])}
          </Text>
        </View>
      </Card>
      {rows.some(({ reason }) => reason === 'list_link') && (
        <InlineAlert
          tone="info"
          message={t('errors:codes.link_is_list')}
          action={{ label: t('guide.showHow'), onPress: onShowGuide }}
          style={styles.inset}
        />
      )}
      {readyCount > freeSlotCount && (
        <InlineAlert
          tone="warning"
          message={t('review.room', { count: freeSlotCount })}
          style={styles.inset}
        />
      )}
      {listNames.length > 1 && (
        <ChipRow>
          <Chip
            label={t('review.allLists')}
            isSelected={hasAllLists}
            onPress={() => review.setListsIncluded(listNames, !hasAllLists)}
          />
          {listNames.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={!review.excludedLists.has(name)}
              onPress={() => review.setListsIncluded([name], review.excludedLists.has(name))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inset: { marginHorizontal: spacing.screen },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
