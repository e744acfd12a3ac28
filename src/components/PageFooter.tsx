import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useMessagesAbove } from '../hooks/useMessagesAbove';

export function PageFooter({ raisedBy, ...props }: ViewProps & { raisedBy: number }): ReactElement {
  const [height, setHeight] = useState(0);
  useMessagesAbove(raisedBy + height);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}
