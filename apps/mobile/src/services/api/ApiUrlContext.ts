import { createContext, use } from 'react';

export const ApiUrlContext = createContext<string | null>(null);

export function useApiUrl(): string {
  const apiUrl = use(ApiUrlContext);
  if (apiUrl === null) {
    throw new Error('useApiUrl requires an ApiUrlContext provider');
  }
  return apiUrl;
}
