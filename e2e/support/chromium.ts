import { findChromium } from '../../scripts/find-chromium';

export const executablePath = findChromium();

export const CHROMIUM_ARGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
];
