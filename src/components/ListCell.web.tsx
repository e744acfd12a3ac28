import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '../theme/tokens';

type Measures = Pick<Element, 'clientWidth' | 'clientHeight'>;

/**
 * Keeps its last height while its screen is hidden. The browser then measures nothing, and from heights of
 * zero FlashList concludes that no row is in view, which can leave the list blank for good.
 */
export function ListCell({ ref, ...props }: ViewProps & { ref: Ref<Measures> }): ReactElement {
  const cell = useRef<View & Measures>(null);
  const height = useRef(TOUCH_TARGET);
  useImperativeHandle(
    ref,
    () => ({
      get clientWidth() {
        return cell.current?.clientWidth ?? 0;
      },
      get clientHeight() {
        height.current = cell.current?.clientHeight || height.current;
        return height.current;
      },
    }),
    [],
  );
  return <View ref={cell} {...props} />;
}
