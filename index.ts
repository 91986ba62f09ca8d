import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './src/shared/services/crash-reports';

startCrashReports();
registerRootComponent(App);
