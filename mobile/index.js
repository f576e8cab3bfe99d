import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { startCrashLog } from './services/crashLog';
import { prepareLaunch } from './services/device/launch';

startCrashLog();
prepareLaunch();
registerRootComponent(App);
