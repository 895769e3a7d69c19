import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useDevice } from '../../device/DeviceContext';
import { useCopyText } from '../../hooks/device/useCopyText';
import { useIsOwner } from '../../hooks/group/useIsOwner';
import { useErrorToast } from '../../hooks/request/useErrorToast';
import type { GroupResponse, InviteResponse } from '../../services/api/generatedApi';
import { useGetInviteQuery, useRegenerateInviteMutation } from '../../services/api/joiningApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatInviteCode } from '../../utils/inviteCode';
import { Button } from '../Button';
import { Gradient } from '../Gradient';
import { IconButton } from '../IconButton';
import { useConfirm } from '../overlay/DialogProvider';
import { Sheet } from '../overlay/Sheet';
import { useToast } from '../overlay/ToastProvider';
import { QueryState } from '../QueryState';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

const MAX_QR_CODE_SIZE = 196;
const QR_CODE_HEIGHT_RATIO = 0.24;
const FRAME_WIDTH = 4;
/** Scanners need a light margin around the code, also in dark mode. */
const QUIET_ZONE_WIDTH = 20;

interface InviteSheetProps {
  group: GroupResponse;
  isVisible: boolean;
  onClose(): void;
}

export function InviteSheet({ group, isVisible, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('members');
  const isOwner = useIsOwner(group);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('invite.title')}
      message={t(isOwner ? 'invite.message' : 'invite.memberMessage')}
    >
      <Invite group={group} isOwner={isOwner} />
    </Sheet>
  );
}

function Invite({ group, isOwner }: { group: GroupResponse; isOwner: boolean }): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const { colors, gradients } = useTheme();
  const styles = useStyles();
  const { share } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const copyText = useCopyText();
  const showErrorToast = useErrorToast();
  const inviteQuery = useGetInviteQuery({ groupId: group.id });
  const [regenerateInvite, { isLoading: isRegenerating }] = useRegenerateInviteMutation();
  const qrCodeSize = Math.min(
    MAX_QR_CODE_SIZE,
    Math.round(useWindowDimensions().height * QR_CODE_HEIGHT_RATIO),
  );
  const frameSize = qrCodeSize + 2 * (QUIET_ZONE_WIDTH + FRAME_WIDTH);

  function shareInvite({ url, code }: InviteResponse): void {
    share
      .shareText(t('invite.text', { name: group.name, url, code: formatInviteCode(code) }))
      .catch(showErrorToast);
  }

  async function replaceCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invite.regenerateTitle'),
      message: t('invite.regenerateMessage'),
      confirmLabel: t('invite.regenerateConfirm'),
      icon: faQrcode,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await regenerateInvite({ groupId: group.id });
    if (error) showErrorToast(error);
    else showToast({ message: t('invite.regenerated') });
  }

  return (
    <QueryState
      query={inviteQuery}
      skeleton={
        <View
          accessible
          role="progressbar"
          aria-label={t('common:loading')}
          style={styles.skeleton}
        >
          <Skeleton width={frameSize} height={frameSize} radius={radii.sheet} />
          <Skeleton width={frameSize} height={44} />
          <Skeleton width="100%" height={48} radius={radii.control} />
        </View>
      }
    >
      {(invite) => (
        <>
          <View accessible role="img" aria-label={t('invite.qrCode')} style={styles.frame}>
            <Gradient colors={gradients.brand} borderRadius={radii.sheet} />
            <View style={styles.quietZone}>
              <QRCode
                value={invite.deepLink}
                size={qrCodeSize}
                color={colors.qrForeground}
                backgroundColor={colors.qrBackground}
              />
            </View>
          </View>
          <View style={styles.codeRow}>
            <Text variant="pageTitle" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
              {formatInviteCode(invite.code)}
            </Text>
            <IconButton
              variant="accent"
              icon={faCopy}
              label={t('invite.copy')}
              onPress={() => copyText(invite.code)}
            />
          </View>
          <View style={styles.actions}>
            <Button
              icon={faArrowUpFromBracket}
              label={t('invite.share')}
              onPress={() => shareInvite(invite)}
            />
            {isOwner && (
              <Button
                variant="text"
                size="small"
                label={t('invite.regenerate')}
                isLoading={isRegenerating}
                onPress={replaceCode}
              />
            )}
          </View>
        </>
      )}
    </QueryState>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  skeleton: { alignItems: 'center', gap: spacing.md, paddingBottom: 48 },
  frame: { alignSelf: 'center', padding: FRAME_WIDTH },
  quietZone: {
    padding: QUIET_ZONE_WIDTH,
    borderRadius: radii.sheet - FRAME_WIDTH,
    backgroundColor: colors.qrBackground,
  },
  codeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  code: { flexShrink: 1, letterSpacing: 3 },
  actions: { gap: spacing.xs },
}));
