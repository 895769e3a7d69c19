import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { Gradient } from '../../components/Gradient';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUserCoordinateRefresh } from '../../hooks/device/useUserCoordinateRefresh';
import type { RootScreenProps } from '../../navigation/types';
import { gradients } from '../../theme/colors';
import { Picker } from './Picker';

export function PickScreen({ navigation, route }: RootScreenProps<'Pick'>): ReactElement {
  const { t } = useTranslation('pick');
  const isFocused = useIsFocused();
  useUserCoordinateRefresh();

  return (
    <Screen
      backdrop={<Gradient colors={gradients.pick} direction="vertical" />}
      style={{ backgroundColor: gradients.pick[0] }}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScreenHeader title={t('title')} tone="onGradient" onClose={navigation.goBack} />
      <OfflineBanner />
      <Picker {...route.params} />
    </Screen>
  );
}
