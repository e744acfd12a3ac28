import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '../hooks/screenRoom';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { dismissMessage, useOverlays } from '../stores/overlays';
import { TAB_BAR_HEIGHT } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
const READING_MS_PER_CHARACTER = 70;
const GAP = 8;

/** Shows the message that `showMessage` set. */
export function Snackbar(): ReactElement {
  const message = useOverlays((state) => (state.messageHolders.length > 0 ? null : state.message));
  const clearance = useOverlays(({ controlTops }) =>
    Math.max(TAB_BAR_HEIGHT, ...controlTops.map(({ height }) => height)),
  );
  const hasLargeText = useHasLargeText();
  const insets = useSafeAreaInsets();
  const action = message?.action;

  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return;
    const shortest = message.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
    const timer = setTimeout(
      dismissMessage,
      Math.max(shortest, message.text.length * READING_MS_PER_CHARACTER),
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, { justifyContent: 'flex-end' }]}
    >
      <View
        role="status"
        pointerEvents="box-none"
        className="items-center px-4"
        style={{ marginBottom: insets.bottom + clearance + GAP }}
      >
        {message && (
          <View
            pointerEvents={action ? 'auto' : 'none'}
            className={`w-full max-w-md rounded-entry border border-outline/40 bg-selected ${hasLargeText ? 'flex-col' : 'flex-row'}`}
          >
            <AppText className="shrink grow px-4 py-3.5">{message.text}</AppText>
            {action && (
              <Button
                variant="plain"
                label={action.label}
                className={hasLargeText ? '-mt-3 max-w-full self-end' : 'mt-0 max-w-[50%] self-center'}
                onPress={() => {
                  dismissMessage();
                  return action.run();
                }}
              />
            )}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
