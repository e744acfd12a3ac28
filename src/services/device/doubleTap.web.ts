/** A browser counts clicks itself, at the speed that the user set for their system. */
export const completesDoubleTap = (nativeEvent: object): boolean => (nativeEvent as UIEvent).detail === 2;
