import { Platform } from 'react-native';
import { pickFiles } from '../../../shared/services/documents';
import type { IncomingFile } from '../types';

const MEDIA_TYPES = ['audio/*', 'application/zip', 'application/x-zip-compressed'];
/** A browser filters by extension too, and knows no type for some of these. */
const EXTENSIONS = ['.mp3', '.m4a', '.wav', '.aif', '.aiff', '.aifc', '.zip'];
const TYPES = Platform.OS === 'web' ? [...MEDIA_TYPES, ...EXTENSIONS] : MEDIA_TYPES;

export const pickAudioFiles = ({ multiple }: { multiple: boolean }): Promise<IncomingFile[]> =>
  pickFiles({ type: TYPES, multiple });
