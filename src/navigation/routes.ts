import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { TutorialId } from '../i18n/tutorials';

interface MomentAddress {
  weddingId: string;
  momentId: string;
}

export type WeddingsStackParams = {
  WeddingsList: undefined;
  ProSummary: undefined;
  Backups: undefined;
  Sync: undefined;
};

export type TimelineStackParams = {
  TimelineHome: undefined;
  MomentEditor: MomentAddress;
};

export type SettingsStackParams = {
  SettingsHome: undefined;
  Backups: undefined;
  Reminders: undefined;
  Sync: undefined;
  Tutorials: undefined;
  Storage: undefined;
};

export type TabParams = {
  Weddings: NavigatorScreenParams<WeddingsStackParams> | undefined;
  Timeline: NavigatorScreenParams<TimelineStackParams> | undefined;
  Readiness: undefined;
  Settings: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  WeddingForm: { mode: 'create' | 'rename' | 'duplicate'; weddingId?: string; withoutMusic?: boolean };
  /** With `replacedTrackId`, the one song that is chosen takes that track's place. */
  AddTracks: MomentAddress & { replacedTrackId?: string };
  TrackEditor: MomentAddress & { trackId: string };
  Tutorial: { id: TutorialId };
  Purchase: undefined;
  GoLive: undefined;
  Live: undefined;
  /** With `uri`, it opens that file rather than the picker. */
  OpenWeddingFile: { uri: string } | undefined;
  SendWedding: { weddingId: string };
  RunningOrderSheet: { weddingId: string };
  Rehearsal: { weddingId: string; momentId?: string };
};

/**
 * `navigate` finds a name in the screen's own navigator or one above it. To reach a screen in another tab, spell out
 * the way: `navigate('Timeline', { screen: 'MomentEditor', params, initial: false })`.
 */
type AllParams = RootStackParams &
  TabParams &
  WeddingsStackParams &
  TimelineStackParams &
  SettingsStackParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AllParams {}
  }
}
