const KEY = 'sessionToken';

// A browser has no secure store.
export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export const saveToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);

export const clearToken = async (): Promise<void> => localStorage.removeItem(KEY);
