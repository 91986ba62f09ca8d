// Android's media library is a list, and the bundled tracks are read from the repository.
import { phoneMedia } from './mediaLibrary';

jest.mock('expo-media-library', () => jest.requireActual('./mediaLibrary').mediaLibraryModule);
jest.mock('../../music/bundled/bundledUri', () => ({
  bundledUri: async (id) =>
    jest
      .requireActual('../../shared/services/files/localFileStore')
      .localFiles.placeOutside(
        `${id}.mp3`,
        jest.requireActual('node:fs').readFileSync(`assets/demo/${id}.mp3`),
      ),
}));

beforeEach(phoneMedia.reset);
