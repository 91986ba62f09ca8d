import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './src/shared/services/crash-reports';
import { keepAppOffline } from './src/shared/services/offline-app';

startCrashReports();
keepAppOffline();
registerRootComponent(App);
