import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '../../components/Card';
import { GroupLoader } from '../../components/group/GroupLoader';
import { GroupProfile } from '../../components/group/GroupProfile';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Separator } from '../../components/Separator';
import { SettingsRow } from '../../components/SettingsRow';
import { useIsOwner } from '../../hooks/group/useIsOwner';
import { useReportSheet } from '../../hooks/safety/useReportSheet';
import type { RootScreenProps } from '../../navigation/types';
import type { GroupResponse } from '../../services/api/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MuteCard } from './MuteCard';
import { OwnerSettings } from './OwnerSettings';
import { useGroupExit } from './useGroupExit';

export function GroupSettingsScreen({ route }: RootScreenProps<'GroupSettings'>): ReactElement {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => <GroupSettings group={group} />}
    </GroupLoader>
  );
}

function GroupSettings({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwner = useIsOwner(group);

  return (
    <Screen background="grouped">
      <ScreenHeader tone="floating" title={t('settings.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <GroupProfile group={group} />
        <MuteCard group={group} />
        {isOwner ? <OwnerSettings group={group} /> : <MemberSettings group={group} />}
      </ScrollView>
    </Screen>
  );
}

function MemberSettings({ group }: { group: GroupResponse }): ReactElement {
  const { t } = useTranslation(['groups', 'safety']);
  const { openReport, reportSheet } = useReportSheet(group.id);
  const { exitGroup, isExiting } = useGroupExit(group, 'leave');
  return (
    <>
      <InlineAlert tone="info" message={t('settings.ownerOnly')} />
      <Card isPadded={false}>
        <SettingsRow
          label={t('safety:report.titles.group')}
          tone="destructive"
          onPress={() => openReport({ targetType: 'group', targetId: group.id })}
        />
        <Separator isInset />
        <SettingsRow
          label={t('leave.action')}
          tone="destructive"
          isLoading={isExiting}
          onPress={exitGroup}
        />
      </Card>
      {reportSheet}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.sm },
}));
