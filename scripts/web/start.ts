import { LOCAL_BACKEND_URL, runExpo } from './runExpo';

runExpo(`start --web ${process.argv.slice(2).join(' ')}`, {
  EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL ?? LOCAL_BACKEND_URL,
});
