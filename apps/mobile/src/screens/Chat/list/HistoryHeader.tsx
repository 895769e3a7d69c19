import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { DAY_SEPARATOR_HEIGHT } from '../rows/DaySeparator';
import type { VisibleMessages } from './useVisibleMessages';

const CONTROL_HEIGHT = 60;

export function EarlierMessagesButton({
  visibleMessages,
}: {
  visibleMessages: VisibleMessages;
}): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Button
      label={t('history.earlier')}
      icon={faArrowUp}
      variant="tinted"
      size="small"
      isLoading={visibleMessages.isLoadingEarlier}
      onPress={visibleMessages.showEarlier}
      style={styles.button}
    />
  );
}

/** Its height is fixed, because the list does not compensate for a header that resizes. */
export function HistoryHeader({
  visibleMessages,
}: {
  visibleMessages: VisibleMessages;
}): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View style={styles.header}>
      {visibleMessages.hasEarlier ? (
        <EarlierMessagesButton visibleMessages={visibleMessages} />
      ) : (
        <Text variant="captionStrong" color="textSecondary" align="center">
          {t('history.beginning')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: CONTROL_HEIGHT + DAY_SEPARATOR_HEIGHT,
    // The first row draws its day here.
    paddingBottom: DAY_SEPARATOR_HEIGHT,
    justifyContent: 'flex-end',
  },
  button: { alignSelf: 'center' },
});
