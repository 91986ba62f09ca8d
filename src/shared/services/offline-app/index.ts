export { keepAppOffline } from './keepAppOffline';
