import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/useTheme';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { ActionSheet, type SheetAction } from './overlay/ActionSheet';
import { ScreenHeader } from './ScreenHeader';

interface FloatingHeaderProps {
  title: string;
  isOpaque: boolean;
  /** Whether the picture is a photo, which needs a scrim to keep the status bar legible. */
  hasPhoto: boolean;
  /** The menu, whose button is hidden if it is empty. */
  actions: SheetAction[];
  /** Whether one of `actions` is running. */
  isLoading: boolean;
}

/** Floats over a screen's picture, and becomes a titled bar while `isOpaque`. */
export function FloatingHeader({
  title,
  isOpaque,
  hasPhoto,
  actions,
  isLoading,
}: FloatingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { gradients } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={[styles.header, isOpaque && styles.opaque, { paddingTop: insets.top }]}>
      {hasPhoto && !isOpaque && (
        <>
          <Gradient colors={gradients.scrim} direction="vertical" />
          {isFocused && <StatusBar barStyle="light-content" />}
        </>
      )}
      <ScreenHeader
        title={isOpaque ? title : undefined}
        tone={isOpaque ? 'default' : 'floating'}
        onBack={navigation.goBack}
        right={
          actions.length > 0 && (
            <IconButton
              icon={faEllipsis}
              label={t('more')}
              variant={isOpaque ? 'neutral' : 'floating'}
              isLoading={isLoading}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      <ActionSheet
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={actions}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaque: {
    backgroundColor: colors.background,
    borderBottomColor: colors.separator,
    borderBottomWidth: 1,
    pointerEvents: 'auto',
  },
}));
