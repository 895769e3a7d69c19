import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SearchField } from '../../../components/form/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/overlay/Sheet';
import { useSearchText } from '../../../hooks/form/useSearchText';
import { LIMITS } from '../../../services/api/generatedLimits';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SearchNotice, SearchResults } from './SearchResults';

interface ChatSearchProps {
  groupId: string;
  onSelect(sequenceNumber: number): void;
}

/** A button and its sheet. The text stays, so the next result is two taps away. */
export function ChatSearch({ groupId, onSelect }: ChatSearchProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { text, setText, query } = useSearchText(LIMITS.searchMessages.query);

  function closeSheet(): void {
    Keyboard.dismiss();
    setIsOpen(false);
  }

  function selectResult(sequenceNumber: number): void {
    closeSheet();
    onSelect(sequenceNumber);
  }

  return (
    <>
      <IconButton
        icon={faMagnifyingGlass}
        label={t('search.title')}
        variant="accent"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('search.title')} isScrollable={false} onClose={closeSheet}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('search.placeholder')}
          autoFocus={text === ''}
          style={styles.field}
        />
        {query === '' ? (
          <SearchNotice title={t('search.promptTitle')} message={t('search.promptMessage')} />
        ) : (
          <SearchResults groupId={groupId} query={query} onSelect={selectResult} />
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
}));
