import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { IconTile } from '../../components/IconTile';
import { InlineAlert } from '../../components/InlineAlert';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/request/useErrorMessage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { ImportPreviewer } from './useImportPreview';

interface ImportSourceProps {
  previewer: ImportPreviewer;
  text: string;
  onChangeText(text: string): void;
  onShowGuide(): void;
}

/** The first step: a file, or pasted lines. */
export function ImportSource({
  previewer: { state, previewFile, previewText },
  text,
  onChangeText,
  onShowGuide,
}: ImportSourceProps): ReactElement {
  const { t } = useTranslation('imports');
  const styles = useStyles();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const readingSource = state.status === 'reading' ? state.source : null;
  const getError = (source: 'file' | 'text'): string | null =>
    state.status === 'failed' && state.source === source ? getErrorMessage(state.error) : null;
  const fileError = getError('file');

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader title={t('title')} onClose={navigation.goBack} />
          <OfflineBanner />
        </>
      }
      footer={
        text.trim() !== '' && (
          <Button
            label={t('source.continue')}
            isLoading={readingSource === 'text'}
            isDisabled={readingSource === 'file'}
            onPress={() => void previewText(text)}
          />
        )
      }
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <IconTile icon={faFileImport} hue="green" />
          <View style={styles.texts}>
            <Text role="heading" variant="rowTitle">
              {t('source.fileTitle')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('source.formats')}
            </Text>
          </View>
        </View>
        {fileError && <InlineAlert message={fileError} />}
        <View>
          <Button
            label={t('source.chooseFile')}
            isLoading={readingSource === 'file'}
            isDisabled={readingSource === 'text'}
            onPress={() => void previewFile()}
          />
          <Button label={t('guide.open')} variant="text" onPress={onShowGuide} />
        </View>
      </Card>
      <TextField
        label={t('source.pasteLabel')}
        placeholder={t('source.pastePlaceholder')}
        description={t('source.pasteHint')}
        value={text}
        onChangeText={onChangeText}
        error={getError('text')}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        inputStyle={styles.input}
      />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  input: { minHeight: 132, maxHeight: 220 },
}));
