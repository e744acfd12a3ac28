import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useOverlays } from '../stores/overlays';

/** Tells the snackbar its height while its screen is in front, so that no message covers a main button. */
export function PageFooter({ raisedBy, ...props }: ViewProps & { raisedBy: number }): ReactElement {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const footerTop = raisedBy + height;
      useOverlays.setState({ footerTop });
      return () =>
        useOverlays.setState((state) => (state.footerTop === footerTop ? { footerTop: 0 } : state));
    }, [raisedBy, height]),
  );
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}
