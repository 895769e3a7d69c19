import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useErrorToast } from '../request/useErrorToast';

/** Returns a function that copies `text` to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string, confirmation?: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  return (text, confirmation = t('copied')) => {
    setStringAsync(text).then(() => showToast({ message: confirmation }), showErrorToast);
  };
}
