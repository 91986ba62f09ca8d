import type { VideoPlayer, VideoView } from 'expo-video';

/** In a browser expo-video drops the result of `play`, and misses an error that comes before it listens. */
export async function startVideo(_player: VideoPlayer, view: VideoView | null): Promise<void> {
  const element: HTMLVideoElement | undefined = view?.nativeRef.current;
  // A refused autoplay is no failure: the controls still start it.
  await element?.play().catch((error: unknown) => element.error && Promise.reject(error));
}
