import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../hooks/device/useOpenLink';
import { createThemedStyles } from '../../theme/createThemedStyles';

const TAKEOUT_URL = 'https://takeout.google.com/';
const STEPS = ['open', 'select', 'download', 'choose'] as const;

interface TakeoutGuideProps {
  isVisible: boolean;
  onClose(): void;
}

export function TakeoutGuide({ isVisible, onClose }: TakeoutGuideProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const styles = useStyles();
  const openLink = useOpenLink();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('guide.title')}
      footer={
        <>
          <Button
            label={t('guide.openTakeout')}
            trailingIcon={faArrowUpRightFromSquare}
            onPress={() => void openLink(TAKEOUT_URL)}
          />
          <Button label={t('common:done')} variant="neutral" onPress={onClose} />
        </>
      }
    >
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="labelStrong" color="primary">
              {index + 1}
            </Text>
          </View>
          <Text variant="bodySmall" style={styles.text}>
            {t(`guide.steps.${step}`)}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('guide.otherLists')}
      </Text>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
}));
