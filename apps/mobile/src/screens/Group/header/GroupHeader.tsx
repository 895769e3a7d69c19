import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faDice } from '@fortawesome/free-solid-svg-icons/faDice';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { PressableArea } from '../../../components/PressableArea';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useIsShortScreen } from '../../../hooks/device/useIsShortScreen';
import { useGroupSubtitle } from '../../../hooks/group/useGroupSubtitle';
import { useRestaurantFilter } from '../../../hooks/restaurant/useRestaurantFilter';
import type { GroupResponse } from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';

export function GroupHeader({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const navigation = useNavigation();
  const subtitle = useGroupSubtitle(group);
  const isFiltered = useRestaurantFilter(group.id).isActive;
  const isShortScreen = useIsShortScreen();

  return (
    <ScreenHeader
      onBack={navigation.goBack}
      right={
        <Button
          variant="brand"
          size={isShortScreen ? 'small' : 'medium'}
          icon={faDice}
          trailingIcon={isFiltered ? faFilter : undefined}
          label={t('pick')}
          accessibilityLabel={isFiltered ? t('pickFiltered') : t('pick')}
          onPress={() => navigation.navigate('Pick', { groupId: group.id })}
          style={styles.pick}
        />
      }
    >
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
  pick: { marginRight: spacing.xxs },
}));
