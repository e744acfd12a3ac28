import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

/** As the store knows this build. */
export const APP_VERSION: string = `${nativeApplicationVersion} (${nativeBuildVersion})`;
