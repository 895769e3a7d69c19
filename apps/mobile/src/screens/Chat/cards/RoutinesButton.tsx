import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';

/** Follows a routine's notice, whose cause is changed on the Routines screen. */
export function RoutinesButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation('routines');
  const navigation = useNavigation();
  return (
    <Button
      label={t('open')}
      variant="text"
      size="small"
      onPress={() => navigation.navigate('Routines', { groupId })}
    />
  );
}
