import type { Moment } from '../../../domain/wedding/schemas';
import type { MomentPlan } from '../../../playback/plan';
import type { usePreview } from '../../../stores/music/previewStore';

export interface EditorProps {
  moment: Moment;
  plan: MomentPlan;
  editable: boolean;
  preview: ReturnType<typeof usePreview>;
}

export type SendKind = 'move' | 'copy';

/** A track's options, the list of moments that tracks can go to, or the length to shorten them to. */
export type TrackSheet =
  { kind: 'options'; trackId: string } | { kind: SendKind | 'shorten'; trackIds: ReadonlySet<string> };
