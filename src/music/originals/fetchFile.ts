import { File, Paths } from 'expo-file-system';
import { newId } from '../../shared/utils/newId';
import type { FetchFile } from './types';

export const fetchFile: FetchFile = async (url, { onProgress, signal }) => {
  const draft = new File(Paths.cache, `${newId()}.download`);
  try {
    await File.downloadFileAsync(url, draft, {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    return { uri: draft.uri };
  } catch (error) {
    // Android leaves what it had received.
    if (draft.exists) draft.delete();
    throw error;
  }
};
