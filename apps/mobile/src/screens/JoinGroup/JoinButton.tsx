import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { PressableArea } from '../../components/PressableArea';
import { StatusPill } from '../../components/StatusPill';
import { useCancelRequest } from '../../hooks/group/useCancelRequest';
import type { RootScreenProps } from '../../navigation/types';
import type { GroupPreviewResponse } from '../../services/api/generatedApi';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { JoinRequest } from './useJoinRequest';

interface JoinButtonProps {
  group: GroupPreviewResponse;
  joinRequest: JoinRequest;
  size: ButtonProps['size'];
}

/** Sends a request, cancels a pending one, or opens the group for a member. */
export function JoinButton({ group, joinRequest, size }: JoinButtonProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const navigation = useNavigation<RootScreenProps<'JoinGroup'>['navigation']>();
  const { cancelRequest, isCancelling } = useCancelRequest(group);
  const { name } = group;

  switch (joinRequest.relation) {
    case 'none':
      return (
        <Button
          size={size}
          label={t('join.request')}
          accessibilityLabel={t('join.requestLabel', { name })}
          isLoading={joinRequest.isSending}
          onPress={joinRequest.sendRequest}
        />
      );
    case 'pending':
      return (
        <PressableArea
          label={t('cancelRequest.label', { name })}
          isDisabled={isCancelling}
          onPress={cancelRequest}
          style={styles.pending}
        >
          <StatusPill label={t('common:pending')} icon={faClock} />
        </PressableArea>
      );
    case 'member':
      return (
        <Button
          variant="tinted"
          size={size}
          label={t('common:open')}
          accessibilityLabel={t('join.openLabel', { name })}
          onPress={() => navigation.replace('Group', { groupId: group.id })}
        />
      );
  }
}

const styles = StyleSheet.create({
  pending: { alignSelf: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
