import { AddTracksScreen } from '../features/add-tracks/screens/AddTracksScreen';
import { BackupsScreen } from '../features/backups/screens/BackupsScreen';
import { StorageScreen } from '../features/backups/screens/StorageScreen';
import { ProSummaryScreen } from '../features/pro-summary/screens/ProSummaryScreen';
import { PurchaseScreen } from '../features/purchase/screens/PurchaseScreen';
import { RemindersScreen } from '../features/reminders/screens/RemindersScreen';
import { RunningOrderSheetScreen } from '../features/running-order-sheet/screens/RunningOrderSheetScreen';
import { SyncScreen } from '../features/sync/screens/SyncScreen';
import { TrackEditorScreen } from '../features/track-editor/screens/TrackEditorScreen';
import { TutorialScreen } from '../features/tutorials/screens/TutorialScreen';
import { TutorialsScreen } from '../features/tutorials/screens/TutorialsScreen';
import { OpenWeddingFileScreen } from '../features/wedding-file/screens/OpenWeddingFileScreen';
import { SendWeddingScreen } from '../features/wedding-file/screens/SendWeddingScreen';
import { WeddingFormScreen } from '../features/weddings/screens/WeddingFormScreen';

/** Screens that a browser can load lazily, because the app never starts on them and Live Mode does not need them. */
export const LAZY_SCREENS = {
  AddTracks: AddTracksScreen,
  Backups: BackupsScreen,
  OpenWeddingFile: OpenWeddingFileScreen,
  ProSummary: ProSummaryScreen,
  Purchase: PurchaseScreen,
  Reminders: RemindersScreen,
  RunningOrderSheet: RunningOrderSheetScreen,
  SendWedding: SendWeddingScreen,
  Storage: StorageScreen,
  Sync: SyncScreen,
  TrackEditor: TrackEditorScreen,
  Tutorial: TutorialScreen,
  Tutorials: TutorialsScreen,
  WeddingForm: WeddingFormScreen,
};

export type LazyScreens = typeof LAZY_SCREENS;
