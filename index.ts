import { registerRootComponent } from 'expo';
import { App } from './App';
import { startProcess } from './src/stores/startUp';

startProcess();
registerRootComponent(App);
