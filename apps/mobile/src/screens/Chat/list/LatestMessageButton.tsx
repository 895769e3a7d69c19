import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { createThemedStyles } from '../../../theme/createThemedStyles';

interface LatestMessageButtonProps {
  newMessageCount: number;
  onPress(): void;
}

export function LatestMessageButton({
  newMessageCount,
  onPress,
}: LatestMessageButtonProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.container}>
      {newMessageCount > 0 ? (
        <Button
          label={t('history.newMessages', { count: newMessageCount })}
          icon={faArrowDown}
          variant="onGradient"
          size="small"
          isFloating
          onPress={onPress}
        />
      ) : (
        <IconButton
          label={t('history.scrollToLatest')}
          icon={faArrowDown}
          variant="floating"
          onPress={onPress}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // Centered, because the rows have buttons along both edges.
  container: { position: 'absolute', alignSelf: 'center', bottom: spacing.sm },
}));
