import { generatedApi } from './generatedApi';

export const { useSearchCitiesQuery } = generatedApi;
