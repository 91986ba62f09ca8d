const freshState = () => ({
  status: 'undetermined',
  canAskAgain: true,
  /** What the user answers to Android's prompt. */
  answer: 'granted',
  /** The kinds of media that each prompt asked for. */
  prompts: [],
  assets: [
    {
      id: 'content://media/external/audio/media/1',
      filename: 'Canon in D.mp3',
      mediaType: 'audio',
      duration: 178_805,
    },
    {
      id: 'content://media/external/audio/media/2',
      filename: 'Air on the G String.m4a',
      mediaType: 'audio',
      duration: 164_875,
    },
    { id: 'content://media/external/audio/media/3', filename: 'Beep.ogg', mediaType: 'audio', duration: 400 },
    {
      id: 'content://media/external/video/media/4',
      filename: 'Hen do.mp4',
      mediaType: 'video',
      duration: 60_000,
    },
  ],
});

/** An Android phone's media, behind the stand-in for expo-media-library. It is reset before each test. */
export const phoneMedia = { ...freshState(), reset: () => void Object.assign(phoneMedia, freshState()) };

const readable = () => (phoneMedia.status === 'granted' ? phoneMedia.assets : []);

async function getPermissionsAsync() {
  const { status, canAskAgain } = phoneMedia;
  return { status, canAskAgain, granted: status === 'granted' };
}

export const mediaLibraryModule = {
  AssetField: { MEDIA_TYPE: 'mediaType' },
  MediaType: { AUDIO: 'audio' },
  getPermissionsAsync,
  requestPermissionsAsync(_writeOnly, kinds) {
    phoneMedia.prompts.push(kinds);
    phoneMedia.status = phoneMedia.answer;
    return getPermissionsAsync();
  },
  Query: class {
    assets = readable();
    eq(field, value) {
      this.assets = this.assets.filter((asset) => asset[field] === value);
      return this;
    }
    exeForMetadata = async () => this.assets;
  },
  Asset: class {
    constructor(readonly id) {}
    async getFilename() {
      const asset = readable().find(({ id }) => id === this.id);
      if (!asset) throw new Error('Filename not found');
      return asset.filename;
    }
  },
};
