/** After `denied` the app may ask again; after `blocked` only the system's settings help. */
export type CameraAccess = 'notAsked' | 'granted' | 'denied' | 'blocked' | 'unavailable';
