export { fetchCatalogue, readCachedCatalogue } from './catalogue';
export { downloadOriginal, listDownloads, readDownload, type DownloadedAudio } from './downloads';
