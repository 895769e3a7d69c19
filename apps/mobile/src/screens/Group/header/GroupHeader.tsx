import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useIsShortScreen } from '../../../hooks/device/useIsShortScreen';
import { useGroupSubtitle } from '../../../hooks/group/useGroupSubtitle';
import type { GroupResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { PickButton } from './PickButton';

export function GroupHeader({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const navigation = useNavigation();
  const subtitle = useGroupSubtitle(group);
  const isShortScreen = useIsShortScreen();

  return (
    <ScreenHeader onBack={navigation.goBack} right={<PickButton groupId={group.id} />}>
      <PressableArea
        label={t('openSettings', { name: group.name })}
        onPress={() => navigation.navigate('GroupSettings', { groupId: group.id })}
        style={styles.titles}
      >
        <View style={styles.titleRow}>
          <Text
            variant={isShortScreen ? 'labelStrong' : 'cardTitle'}
            numberOfLines={2}
            style={styles.title}
          >
            {group.name}
          </Text>
          <Icon icon={faChevronRight} size={11} color="textSecondary" />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </PressableArea>
    </ScreenHeader>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  titles: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
}));
