import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import 'react-native-css-interop/dist/runtime/components';

/** Gives class names the styles that they have on a phone. Without this, they do nothing under jest. */
export function loadPhoneStyles() {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  const sheet = cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  injectData(sheet);
  return sheet.rules ?? {};
}
