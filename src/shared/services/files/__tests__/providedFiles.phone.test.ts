import { File, Paths } from 'expo-file-system';

const { files } = jest.requireActual('../fileStore');

test('a file that another Android app provides through a pipe is copied whole', async () => {
  const provided = new File('content://com.example.cloud/document/17');
  provided.create({ intermediates: true });
  provided.write('music');
  // As `copyFileViaChannel` in Utilities.kt: a pipe's size is 0, so nothing is copied and nothing fails.
  const { copy } = File.prototype;
  jest.spyOn(File.prototype, 'copy').mockImplementation(async function (target) {
    return this.uri === provided.uri ? target.create() : copy.call(this, target);
  });
  await files.copyIn('provided/a.mp3', { uri: provided.uri });
  expect(await files.readText('provided/a.mp3')).toBe('music');
});

test('the copy that iOS leaves in the inbox is discarded after use', async () => {
  const arrived = new File(Paths.document, 'Inbox/wedding.zip');
  arrived.create({ intermediates: true });
  await files.discardOutside({ uri: arrived.uri });
  expect(arrived.exists).toBe(false);
});
