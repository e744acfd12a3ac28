import { LOCAL_BACKEND_URL, runExpo } from './runExpo';

// The build for tests differs only in its backend address, which the tests reroute.
if (process.argv.includes('--for-tests'))
  runExpo('export --platform web --output-dir dist/web-tests', LOCAL_BACKEND_URL);
runExpo('export --platform web --output-dir dist/web', process.env.EXPO_PUBLIC_BACKEND_URL);
