/** A phone opens its database in a moment, and needs the app registered at once. */
export const afterHeadStart = (startApp: () => void): void => startApp();
