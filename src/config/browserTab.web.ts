export const isInBrowserTab = (): boolean => !matchMedia('(display-mode: standalone)').matches;
