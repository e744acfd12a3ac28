export const MAX_SERVINGS = 99;
