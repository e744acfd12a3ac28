import type { ReactElement } from 'react';
import { AppText } from './AppText';

export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" tone="muted">
      {text}
    </AppText>
  );
}
