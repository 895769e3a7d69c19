import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RestaurantSkeleton } from '../../components/restaurant/RestaurantSkeleton';
import { Text } from '../../components/Text';
import type { LinkState } from '../../hooks/restaurant/useResolvedLink';
import { toApiError } from '../../services/api/apiError';

interface LinkStatusProps {
  link: LinkState;
  onSearch(): void;
  onAddManually(): void;
  onImport(isGuideVisible: boolean): void;
}

/** Fills the space of the preview until the link resolves. */
export function LinkStatus({
  link,
  onSearch,
  onAddManually,
  onImport,
}: LinkStatusProps): ReactElement {
  const { t } = useTranslation(['addRestaurant', 'imports', 'common']);
  if (link.status === 'pending') return <RestaurantSkeleton isInset={false} />;

  const manualButton = (
    <Button label={t('addManually')} icon={faPen} variant="tinted" onPress={onAddManually} />
  );
  if (link.status === 'empty') {
    return (
      <EmptyState icon={faLink} title={t('link.hintTitle')} message={t('link.hintMessage')}>
        {manualButton}
        <Button
          label={t('imports:open')}
          icon={faFileImport}
          variant="text"
          onPress={() => onImport(false)}
        />
      </EmptyState>
    );
  }
  if (link.status === 'failed' && toApiError(link.error).code === 'link_is_list') {
    return (
      <Button
        label={t('imports:guide.showHow')}
        icon={faFileImport}
        onPress={() => onImport(true)}
      />
    );
  }

  const canRetry = link.status === 'failed' && toApiError(link.error).status !== 422;
  return (
    <View style={styles.actions}>
      {canRetry ? (
        <Button label={t('common:retry')} icon={faRotateRight} onPress={link.retry} />
      ) : (
        <Text variant="bodySmall" color="textSecondary">
          {t('link.unreadableHint')}
        </Text>
      )}
      <Button
        label={t('link.searchInstead')}
        icon={faMagnifyingGlass}
        variant={canRetry ? 'tinted' : 'primary'}
        onPress={onSearch}
      />
      {manualButton}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: 10 } });
