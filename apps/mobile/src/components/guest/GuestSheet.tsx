import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GuestListResponse } from '../../services/api/generatedApi';
import { useListGuestsQuery } from '../../services/api/guestsApi';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { InlineAlert } from '../InlineAlert';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlay/Sheet';
import { QueryState } from '../QueryState';
import { SectionTitle } from '../SectionTitle';
import { SkeletonRows } from '../SkeletonRows';
import { GuestMenu } from './GuestMenu';
import { useGuestLink, type MealTarget } from './useGuestLink';

interface GuestSheetProps extends MealTarget {
  isVisible: boolean;
  onClose(): void;
}

export function GuestSheet({ isVisible, onClose, ...target }: GuestSheetProps): ReactElement {
  const { t } = useTranslation('guests');
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('title')} message={t('message')}>
      <GuestLoader target={target} />
    </Sheet>
  );
}

function GuestLoader({ target }: { target: MealTarget }): ReactElement {
  return (
    <QueryState
      query={useListGuestsQuery(target)}
      skeleton={<SkeletonRows rowCount={2} tileSize={42} isRound />}
    >
      {(list) => <GuestList target={target} list={list} />}
    </QueryState>
  );
}

function GuestList({
  target,
  list: { guests, maxGuestCount, canShare, canRevoke, canManage },
}: {
  target: MealTarget;
  list: GuestListResponse;
}): ReactElement {
  const { t } = useTranslation('guests');
  const { pendingAction, shareLink, copyLink, revokeLinks } = useGuestLink(target, canManage);

  return (
    <View style={styles.stack}>
      {!canShare && <InlineAlert tone="info" message={t('ended')} />}
      {canShare && guests.length >= maxGuestCount && (
        <InlineAlert tone="info" message={t('full', { max: maxGuestCount })} />
      )}
      {canShare && (
        <>
          <Button
            icon={faArrowUpFromBracket}
            label={t('share')}
            isLoading={pendingAction === 'share'}
            onPress={shareLink}
          />
          <Button
            variant="tinted"
            icon={faCopy}
            label={t('copy')}
            isLoading={pendingAction === 'copy'}
            onPress={copyLink}
          />
        </>
      )}
      {guests.length > 0 && (
        <View style={styles.guests}>
          <SectionTitle title={t('count', { count: guests.length })} />
          {guests.map((guest) => (
            <ListRow
              key={guest.id}
              title={guest.name}
              leading={<Avatar id={guest.id} name={guest.name} />}
              action={<GuestMenu {...target} guest={guest} canManage={canManage} />}
              isInset={false}
            />
          ))}
        </View>
      )}
      {canRevoke && (
        <Button
          variant="text"
          size="small"
          label={t('revoke.action')}
          isLoading={pendingAction === 'revoke'}
          onPress={revokeLinks}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  guests: { marginTop: spacing.sm },
});
