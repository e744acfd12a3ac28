/** Whether the app runs in a plain tab, whose data a browser may clear. */
export const isInBrowserTab = (): boolean => false;
