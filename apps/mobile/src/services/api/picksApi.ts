import { generatedApi } from './generatedApi';

export const { usePickRestaurantMutation } = generatedApi;
