import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InviteCodeSheet } from '../../components/group/InviteCodeSheet';
import { IconTile } from '../../components/IconTile';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/types';
import type { Hue } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { GroupSearch } from './GroupSearch';
import { InvitedGroup } from './InvitedGroup';

/** Keeps the first results visible between the search field and the keyboard. */
const SEARCH_FIELD_CLEARANCE = 160;

export function JoinGroupScreen({ navigation, route }: RootScreenProps<'JoinGroup'>): ReactElement {
  const { t } = useTranslation('groups');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isCodeSheetVisible, setIsCodeSheetVisible] = useState(false);
  const inviteCode = route.params?.inviteCode;

  return (
    <Screen edges={['top']}>
      <ScreenHeader title={t('join.title')} onBack={navigation.goBack} />
      <OfflineBanner />
      {/* The key scrolls back to the top for a new invite. */}
      <KeyboardAwareScrollView
        key={inviteCode}
        bottomOffset={SEARCH_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.top}>
          {inviteCode && (
            <>
              <SectionTitle title={t('join.invited')} />
              <InvitedGroup inviteCode={inviteCode} />
            </>
          )}
          <View style={styles.methods}>
            <MethodCard
              label={t('join.scan')}
              icon={faQrcode}
              hue="purple"
              onPress={() => navigation.navigate('ScanInvite')}
            />
            <MethodCard
              label={t('join.enterCode')}
              icon={faKeyboard}
              hue="teal"
              onPress={() => setIsCodeSheetVisible(true)}
            />
          </View>
        </View>
        {inviteCode ? (
          <Button
            variant="text"
            icon={faMagnifyingGlass}
            label={t('join.searchLabel')}
            onPress={() => navigation.setParams({ inviteCode: undefined })}
          />
        ) : (
          <GroupSearch />
        )}
      </KeyboardAwareScrollView>
      <InviteCodeSheet
        isVisible={isCodeSheetVisible}
        onClose={() => setIsCodeSheetVisible(false)}
        onFound={(code) => navigation.setParams({ inviteCode: code })}
      />
    </Screen>
  );
}

interface MethodCardProps {
  label: string;
  icon: IconDefinition;
  hue: Hue;
  onPress(): void;
}

function MethodCard({ label, icon, hue, onPress }: MethodCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card label={label} onPress={onPress} style={styles.method}>
      <IconTile icon={icon} hue={hue} />
      <Text variant="rowTitle">{label}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1 },
  top: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.sm },
  methods: { flexDirection: 'row', gap: spacing.md },
  method: { flex: 1, gap: spacing.md },
}));
