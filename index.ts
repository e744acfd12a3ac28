import { registerRootComponent } from 'expo';
import './global.css';
import { App } from './App';
import { afterHeadStart } from './src/db/headStart';
import { keepOfflineCopy } from './src/services/device/offlineCopy';

afterHeadStart(() => registerRootComponent(App));
keepOfflineCopy();
