import { API_URL } from './environment';
import type { Phone } from './Phone';

/** Returns the list that collects the paths of the app's later API requests. */
export function recordRequestPaths({ page }: Phone): string[] {
  const paths: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(API_URL)) paths.push(new URL(request.url()).pathname);
  });
  return paths;
}
