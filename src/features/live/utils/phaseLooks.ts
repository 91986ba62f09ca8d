import type { Phase } from '../../../playback/liveControls';
import type { IconName } from '../../../shared/components';
import { colors, tones } from '../../../shared/constants';

export const PHASE_LOOKS: Record<Phase, { color: string; icon: IconName }> = {
  cued: { color: colors.textSoft, icon: 'musical-notes-outline' },
  playing: { color: tones.success.text, icon: 'musical-notes' },
  paused: { color: tones.warning.text, icon: 'volume-mute-outline' },
  interrupted: { color: tones.warning.text, icon: 'volume-mute-outline' },
  fading: { color: tones.warning.text, icon: 'volume-low-outline' },
  finished: { color: tones.success.text, icon: 'heart-outline' },
  leaving: { color: colors.textSoft, icon: 'volume-low-outline' },
};
