import { join } from 'node:path';

/** The package's root, whether this code runs from server/ or from the bundle in dist/. */
const PACKAGE_FOLDER = join(__dirname, '..');

export const SCORES_FOLDER = join(PACKAGE_FOLDER, 'server/originals/scores');
export const RENDER_WORKER = join(PACKAGE_FOLDER, 'dist/renderWorker.js');
