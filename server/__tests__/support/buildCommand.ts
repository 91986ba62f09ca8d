export { buildServer as default } from '../../../scripts/support/buildServer';
