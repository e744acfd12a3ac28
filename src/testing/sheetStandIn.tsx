import { Portal, PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

// The library's own mock draws a sheet in place, where the screen under it hides it from a screen reader.
export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetModal = ({ children }: { children: ReactNode }) => <Portal>{children}</Portal>;
export const BottomSheetScrollView = ScrollView;
