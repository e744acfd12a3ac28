/** Props that let Space press a control. A phone does that by itself. */
export const pressOnSpace = (_press: () => void): object => ({});
