import type { KeyboardEvent } from 'react';

/** In the browser only a button answers to Space, and a radio, checkbox, switch or tab must too. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ' || event.currentTarget.role === 'button') return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});
