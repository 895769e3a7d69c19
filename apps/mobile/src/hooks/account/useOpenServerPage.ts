import { useLanguage } from '../../i18n/useLanguage';
import { useApiUrl } from '../../services/api/ApiUrlContext';
import { useOpenLink } from '../device/useOpenLink';

export type ServerPage = 'privacy' | 'terms' | 'support';

/** Returns a function that opens one of the server's public pages in the app's language. */
export function useOpenServerPage(): (page: ServerPage) => void {
  const apiUrl = useApiUrl();
  const language = useLanguage();
  const openLink = useOpenLink();
  return (page) => void openLink(`${apiUrl}/${page}?language=${language}`);
}
