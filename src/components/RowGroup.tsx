import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** Rows in one card, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className="mx-4 h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
