// Stands in for react-native-audio-api, with a real MP3 decoder behind it.

export const AudioManager = { disableSessionManagement: jest.fn() };

export const decodeAudioData = jest.fn(async (buffer) => {
  const decoder = new (jest.requireActual('mpg123-decoder').MPEGDecoder)();
  await decoder.ready;
  const { channelData, samplesDecoded } = decoder.decode(new Uint8Array(buffer));
  decoder.free();
  if (samplesDecoded === 0) throw new Error('Failed to decode any frames');
  return { numberOfChannels: channelData.length, getChannelData: (channel) => channelData[channel] };
});
