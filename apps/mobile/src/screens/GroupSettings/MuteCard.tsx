import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ActionSheet, type SheetAction } from '../../components/overlay/ActionSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { useIsMuted } from '../../hooks/group/useIsMuted';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import { useDateFormatter } from '../../hooks/time/useDateFormatter';
import type { GroupResponse } from '../../services/api/generatedApi';
import { useMuteGroupMutation, useUnmuteGroupMutation } from '../../services/api/groupsApi';

const DURATIONS = [
  { name: 'oneHour', durationHours: 1 },
  { name: 'eightHours', durationHours: 8 },
  { name: 'oneWeek', durationHours: 7 * 24 },
  { name: 'indefinitely', durationHours: null },
] as const;

export function MuteCard({ group }: { group: GroupResponse }): ReactElement {
  const { id: groupId, mute } = group;
  const { t } = useTranslation('chat');
  const { formatShortDate, formatTime } = useDateFormatter();
  const showErrorToast = useErrorToast();
  const isMuted = useIsMuted(groupId);
  const [isChoosing, setIsChoosing] = useState(false);
  const [muteGroup, { isLoading: isMuting }] = useMuteGroupMutation();
  const [unmuteGroup, { isLoading: isUnmuting }] = useUnmuteGroupMutation();

  function describeMute(): string | undefined {
    if (!isMuted) return undefined;
    if (!mute?.endsAt) return t('mute.indefinitely');
    return t('mute.until', { date: formatShortDate(mute.endsAt), time: formatTime(mute.endsAt) });
  }

  const actions: SheetAction[] = DURATIONS.map(({ name, durationHours }) => ({
    label: t(`mute.${name}`),
    icon: faBellSlash,
    onPress: () =>
      void muteGroup({ groupId, muteGroupRequest: { durationHours } })
        .unwrap()
        .catch(showErrorToast),
  }));
  if (isMuted) {
    const onPress = (): void => void unmuteGroup({ groupId }).unwrap().catch(showErrorToast);
    actions.unshift({ label: t('mute.unmute'), icon: faBell, onPress });
  }

  return (
    <Card isPadded={false}>
      <SettingsRow
        label={t(isMuted ? 'mute.muted' : 'mute.title')}
        description={describeMute()}
        icon={faBellSlash}
        hue="purple"
        isLoading={isMuting || isUnmuting}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isVisible={isChoosing}
        title={t('mute.title')}
        message={t('mute.explanation')}
        actions={actions}
        onClose={() => setIsChoosing(false)}
      />
    </Card>
  );
}
