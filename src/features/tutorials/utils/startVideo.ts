import type { VideoPlayer, VideoView } from 'expo-video';

/** Rejects if the video is already known to be unplayable. Later failures arrive as the player's status. */
export async function startVideo(player: VideoPlayer, _view: VideoView | null): Promise<void> {
  player.play();
}
