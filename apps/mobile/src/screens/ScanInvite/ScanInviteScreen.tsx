import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CameraPermissionGate } from '../../components/CameraPermissionGate';
import { InviteCodeSheet } from '../../components/group/InviteCodeSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { InviteScanner } from './InviteScanner';

export function ScanInviteScreen({ navigation }: RootScreenProps<'ScanInvite'>): ReactElement {
  const { t } = useTranslation('groups');
  const [isCodeSheetVisible, setIsCodeSheetVisible] = useState(false);

  function openInvite(inviteCode: string): void {
    // The user may have left while the code was being looked up.
    if (navigation.isFocused()) navigation.popTo('JoinGroup', { inviteCode });
  }

  const codeButton = (
    <Button
      variant="tinted"
      icon={faKeyboard}
      label={t('join.enterCode')}
      onPress={() => setIsCodeSheetVisible(true)}
    />
  );

  return (
    <>
      <CameraPermissionGate
        title={t('join.scan')}
        message={t('scan.denied')}
        onClose={navigation.goBack}
        fallback={codeButton}
      >
        <Screen>
          <ScreenHeader title={t('join.scan')} onClose={navigation.goBack} />
          <OfflineBanner />
          <InviteScanner isPaused={isCodeSheetVisible} onFound={openInvite} fallback={codeButton} />
        </Screen>
      </CameraPermissionGate>
      <InviteCodeSheet
        isVisible={isCodeSheetVisible}
        onClose={() => setIsCodeSheetVisible(false)}
        onFound={openInvite}
      />
    </>
  );
}
