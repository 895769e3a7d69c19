import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Separator } from '../../components/Separator';
import { StatusPill } from '../../components/StatusPill';
import { useCancelRequest } from '../../hooks/group/useCancelRequest';
import { useGroupSubtitle } from '../../hooks/group/useGroupSubtitle';
import type { GroupPreviewResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { GroupSummary } from './GroupSummary';

export function PendingGroupCard({ group }: { group: GroupPreviewResponse }): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const styles = useStyles();
  const subtitle = useGroupSubtitle(group);
  const { cancelRequest, isCancelling } = useCancelRequest(group);

  return (
    <Card variant="dashed" style={styles.card}>
      <GroupSummary group={group} subtitle={subtitle} />
      <View>
        <Separator />
        <View style={styles.status}>
          <StatusPill label={t('common:pending')} icon={faClock} />
          <Button
            variant="text"
            size="small"
            label={t('cancelRequest.confirm')}
            accessibilityLabel={t('cancelRequest.label', { name: group.name })}
            isLoading={isCancelling}
            onPress={cancelRequest}
            style={styles.cancel}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
  cancel: { flexShrink: 1, marginRight: -spacing.xs },
}));
