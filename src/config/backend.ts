/** Compiled in at build time. Null when this build has no server. */
export const BACKEND_URL: string | null = process.env.EXPO_PUBLIC_BACKEND_URL || null;
