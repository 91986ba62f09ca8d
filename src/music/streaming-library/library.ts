// expo-media-library reaches only photos on iOS, and throws on import in a browser.
export { sampleLibrary as streamingLibrary } from './sampleLibrary';
