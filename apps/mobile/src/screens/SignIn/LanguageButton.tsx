import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faLanguage } from '@fortawesome/free-solid-svg-icons/faLanguage';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ActionSheet } from '../../components/overlay/ActionSheet';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/language';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch } from '../../store/hooks';
import { languageChosen } from '../../store/preferencesSlice';
import { spacing } from '../../theme/tokens';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="text"
        size="small"
        icon={faLanguage}
        trailingIcon={faChevronDown}
        label={LANGUAGE_NAMES[currentLanguage]}
        accessibilityLabel={`${t('language')}, ${LANGUAGE_NAMES[currentLanguage]}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('language')}
        actions={LANGUAGES.map((language) => ({
          label: LANGUAGE_NAMES[language],
          isSelected: language === currentLanguage,
          onPress: () => dispatch(languageChosen(language)),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: 0, end: spacing.md, zIndex: 1 },
});
