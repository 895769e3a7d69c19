import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '../../components/Card';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PageTitle } from '../../components/PageTitle';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useGetAccountQuery } from '../../services/api/accountApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AboutCard } from './AboutCard';
import { AccountCard } from './account/AccountCard';
import { ExitCard } from './ExitCard';
import { NotificationsCard } from './NotificationsCard';
import { PreferencesCard } from './PreferencesCard';
import { ProfileCard } from './ProfileCard';
import { SafetyCard } from './SafetyCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'safety']);
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const userQuery = useGetAccountQuery();

  return (
    <Screen background="grouped" edges={['top']}>
      <PageTitle title={t('title')} />
      <OfflineBanner />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: tabBarHeight + spacing.lg }]}
      >
        <QueryState
          query={userQuery}
          skeleton={
            <Card isPadded={false}>
              <SkeletonRows rowCount={7} tileSize={30} />
            </Card>
          }
        >
          {(user) => (
            <>
              <ProfileCard user={user} />
              <PreferencesCard user={user} />
              <SectionTitle title={t('notifications.title')} />
              <NotificationsCard user={user} />
              <SectionTitle title={t('account')} />
              <AccountCard user={user} />
              <SectionTitle title={t('safety:settingsTitle')} />
              <SafetyCard />
            </>
          )}
        </QueryState>
        <SectionTitle title={t('about')} />
        <AboutCard />
        <ExitCard />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(() => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
}));
