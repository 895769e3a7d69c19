import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineAlert } from '../../components/InlineAlert';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import type { JoinNoticeResponse } from '../../services/api/generatedApi';
import { useDismissJoinNoticeMutation } from '../../services/api/joinNoticesApi';
import { spacing } from '../../theme/tokens';

/** Says why a pending group is gone, until the user dismisses it. */
export function JoinNotices({ notices }: { notices: JoinNoticeResponse[] }): ReactElement {
  const { t } = useTranslation('members');
  const showErrorToast = useErrorToast();
  const [dismissNotice] = useDismissJoinNoticeMutation();

  return (
    <View style={styles.notices}>
      {notices.map(({ id, groupName, reason }) => (
        <InlineAlert
          key={id}
          tone="info"
          message={t(`joinNotice.${reason}`, { name: groupName })}
          action={{
            label: t('joinNotice.dismiss'),
            onPress: () => void dismissNotice({ noticeId: id }).unwrap().catch(showErrorToast),
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
