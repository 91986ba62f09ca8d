export { isStorageFull } from './errors';
export { files } from './fileStore';
export type { ByteSource, OpenedUri, OutsideFile } from './types';
export { joinBytes } from './joinBytes';
