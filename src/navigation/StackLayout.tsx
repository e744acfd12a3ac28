import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEntitlementAtLaunch } from '../hooks/premium/subscription';
import { useReminderSchedule } from '../hooks/reminders/reminders';
import { usePendingLookups } from '../hooks/scan/usePendingLookups';
import { useOverlays } from '../stores/overlays';

/** What lasts as long as the app is open: the layer for sheets, and the work that no screen owns. */
export function StackLayout({ children }: { children: ReactNode }): ReactElement {
  const underSheet = useOverlays((state) => state.openSheets > 0);
  usePendingLookups();
  useEntitlementAtLaunch();
  useReminderSchedule();

  return (
    <BottomSheetModalProvider>
      {/* Without `collapsable`, each sheet would move the whole native stack to a new parent view. */}
      <View collapsable={false} className="flex-1" aria-hidden={underSheet}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
