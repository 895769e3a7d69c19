import { generatedApi } from './generatedApi';

// openapi-config.json makes the POST `resolveLink` a query, so each result belongs to its text.
export const { useSearchPlacesQuery, useResolveLinkQuery } = generatedApi;
