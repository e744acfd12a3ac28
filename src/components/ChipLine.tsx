import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Chips in one line, which runs to the edges of its page, card or sheet and scrolls sideways. */
export function ChipLine({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-5 -my-1 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
