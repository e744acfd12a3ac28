import { registerRootComponent } from 'expo';
import './global.css';
import { App } from './App';
import { afterHeadStart } from './src/db/headStart';

afterHeadStart(() => registerRootComponent(App));
