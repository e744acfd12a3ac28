/** On Android a connection outlives a reload of the app, and a lock that it kept would shut the next one out. */
export const LOCKING_MODE = 'NORMAL';
