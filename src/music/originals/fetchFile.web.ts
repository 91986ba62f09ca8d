import { loadAxios } from '../../shared/services/api/connection';
import type { FetchFile } from './types';

export const fetchFile: FetchFile = async (url, { onProgress, signal }) => {
  const axios = await loadAxios();
  const { data } = await axios.get<Blob>(url, {
    responseType: 'blob',
    signal,
    onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { blob: data };
};
