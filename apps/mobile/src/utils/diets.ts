import type { Diet } from '../services/api/generatedApi';

/** In the server's order. The `facts` namespace has a label for each, under `diets`. */
export const DIETS: readonly Diet[] = ['vegetarian', 'vegan', 'halal', 'kosher', 'gluten_free'];
