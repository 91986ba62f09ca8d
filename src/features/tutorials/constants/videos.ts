import ask from '../../../../assets/tutorials/ask.mp4';
import crossfade from '../../../../assets/tutorials/crossfade.mp4';
import live from '../../../../assets/tutorials/live.mp4';
import timeline from '../../../../assets/tutorials/timeline.mp4';
import type { TutorialId } from '../../../i18n/tutorials';

export const VIDEOS: Record<TutorialId, number> = { timeline, crossfade, live, ask };
