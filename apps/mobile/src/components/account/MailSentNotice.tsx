import { faEnvelopeOpenText } from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface MailSentNoticeProps {
  messageKey: 'verify.message' | 'forgotPassword.sentMessage';
  email: string;
}

export function MailSentNotice({ messageKey, email }: MailSentNoticeProps): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.notice}>
      <View style={!isShortScreen && styles.iconBackground}>
        <IconTile icon={faEnvelopeOpenText} hue="blue" size={76} />
      </View>
      <Text role="heading" variant="pageTitle" align="center">
        {t('verify.title')}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {/* The address is a child, because `Trans` would parse an interpolated value as markup. */}
        <Trans
          t={t}
          i18nKey={messageKey}
          components={{
            email: (
              <Text variant="rowTitle" color="text">
                {email}
              </Text>
            ),
          }}
        />
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  notice: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  iconBackground: {
    marginTop: '10%',
    marginBottom: spacing.md,
    padding: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  message: { width: '100%', maxWidth: 320 },
}));
