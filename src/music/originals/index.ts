export { allowAudition, auditionUrlOf } from './auditions';
export { fetchCatalogue, readCachedCatalogue } from './catalogue';
export { downloadOriginal, listDownloads, readDownload, type DownloadedAudio } from './downloads';
export { NotServed, whenServed } from './serverAudio';
