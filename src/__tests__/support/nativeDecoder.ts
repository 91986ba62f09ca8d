// Stands in for react-native-audio-api, with a real MP3 decoder behind it.

export const AudioManager = {
  disableSessionManagement: jest.fn(),
  // As MediaSessionManager.kt, which also lists the phone's own outputs. Type 18 is the telephone line.
  getDevicesInfo: jest.fn(async () => {
    const external = require('./audioDevice').audioDevice.isSpeakerConnected ? ['Bluetooth A2DP'] : [];
    const categories = ['Built-in Earpiece', 'Built-in Speaker', 'Other (18)', ...external];
    return { availableOutputs: categories.map((category) => ({ category })) };
  }),
};

export const decodeAudioData = jest.fn(async (buffer) => {
  const decoder = new (jest.requireActual('mpg123-decoder').MPEGDecoder)();
  await decoder.ready;
  const { channelData, samplesDecoded } = decoder.decode(new Uint8Array(buffer));
  decoder.free();
  if (samplesDecoded === 0) throw new Error('Failed to decode any frames');
  return { numberOfChannels: channelData.length, getChannelData: (channel) => channelData[channel] };
});
