import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { useConfirm } from '../../../components/overlay/DialogProvider';
import { PressableArea } from '../../../components/PressableArea';
import { Text } from '../../../components/Text';
import { useMessageSummary } from '../../../hooks/chat/useMessageSummary';
import { useUndoImport } from '../../../hooks/restaurant/useUndoImport';
import type { PlacesImportedMessage } from '../../../services/api/generatedApi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/sessionSlice';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { getFullName } from '../../../utils/restaurantName';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import { useBubbleStyles } from '../rows/bubbleStyles';

export function ImportCard({ message }: { message: PlacesImportedMessage }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const undoImport = useUndoImport();
  const title = useMessageSummary()(message);
  const isOwn = useAppSelector(selectUserId) === message.senderId;
  const [isUndoing, setIsUndoing] = useState(false);

  const { groupId, placeImport } = message;
  const otherCount = placeImport.savedCount - placeImport.restaurants.length;
  const names = joinDetails([
    ...placeImport.restaurants.map(getFullName),
    otherCount > 0 && preventLineBreaks(t('card.others', { otherCount })),
  ]);

  async function handleUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('undo.title', { count: placeImport.savedCount }),
      message: t('undo.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
      icon: faRotateLeft,
    });
    if (!isConfirmed) return;
    setIsUndoing(true);
    await undoImport(groupId, message.id);
    setIsUndoing(false);
  }

  return (
    <View style={[bubbleStyles.received, bubbleStyles.outlined, styles.card]}>
      <PressableArea
        label={joinDetails([title, names])}
        onPress={() => navigation.navigate('Group', { groupId, tab: 'restaurants' })}
        style={styles.summary}
      >
        <IconTile icon={faFileImport} hue="green" size={42} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {names}
          </Text>
        </View>
        <Icon icon={faChevronRight} size={12} color="textSecondary" />
      </PressableArea>
      {isOwn && (
        <View style={styles.footer}>
          <Button
            label={t('undo.action')}
            icon={faRotateLeft}
            variant="text"
            size="small"
            isLoading={isUndoing}
            onPress={handleUndo}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { maxWidth: '100%' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: spacing.md,
  },
  texts: { flexShrink: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.separator },
}));
