import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** Only for the eye: the control under it says the same to a screen reader. */
export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" tone="muted" aria-hidden>
      {text}
    </AppText>
  );
}
