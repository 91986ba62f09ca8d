import { findEditProblem } from '../../domain/wedding/editRules';
import { newWedding } from '../../domain/wedding/records';
import type { Moment, Wedding, WeddingRecord } from '../../domain/wedding/schemas';
import { stampChanges } from '../../domain/merge/stamps';
import { canAddWedding, canEditWedding } from '../../domain/tiers/tiers';
import { rulesText } from '../../i18n/rules';
import { describeEditProblem } from '../../shared/utils/describeRules';
import { newId } from '../../shared/utils/newId';
import { currentTier, useTier } from '../billing/entitlementStore';
import { serverNow } from '../persistence/serverClock';
import { updateSettings, useSettings } from '../persistence/settingsStore';
import { recordEdit } from './editHistory';
import { getWedding, getWeddings, putWedding, useWeddings, withKnownAudio } from './weddingsStore';

export type EditResult = { ok: true; wedding: Wedding } | { ok: false; message: string; canRetry?: boolean };

const refuse = (message: string): EditResult => ({ ok: false, message });

/** A `WeddingChange`, or an undo, which may restore deleted records. */
export type Change = (wedding: Wedding) => WeddingRecord;

export interface EditOptions {
  /** Edits in a row that pass the same object, such as a name's keystrokes, are undone as one. */
  group?: object;
  /** Neither kind is recorded for Undo: `automatic` is the app's own change, and `undo` updates the history itself. */
  kind?: 'automatic' | 'undo';
}

function applyChange(before: Wedding, change: Change, { kind }: EditOptions = {}): EditResult {
  const wedding = stampChanges(before, change(before), serverNow());
  const problem = findEditProblem(before, wedding, kind === 'undo');
  return problem ? refuse(describeEditProblem(problem)) : { ok: true, wedding: withKnownAudio(wedding) };
}

/** What an edit would give, without making it. */
export function checkEdit(weddingId: string, change: Change, options?: EditOptions): EditResult {
  const wedding = getWedding(weddingId);
  if (!wedding) return refuse(rulesText.weddingGone);
  const isEditable = canEditWedding(
    wedding,
    currentTier(),
    getWeddings(),
    useSettings.getState().editableWeddingId,
  );
  return isEditable ? applyChange(wedding, change, options) : refuse(rulesText.readOnly);
}

/** The one path that every edit takes: tier, rules, stamps, storage, history. */
export function editWedding(weddingId: string, change: Change, options: EditOptions = {}): EditResult {
  const before = getWedding(weddingId);
  const result = checkEdit(weddingId, change, options);
  if (before && result.ok && result.wedding !== before) {
    putWedding(result.wedding);
    if (!options.kind) recordEdit({ before, after: result.wedding }, options);
  }
  return result;
}

/** Adds a wedding, with moments if it is a duplicate or the demo, and makes it the active one. */
export function createWedding(
  details: Pick<Wedding, 'name' | 'date'> & { moments?: Moment[]; isDemo?: boolean },
): EditResult {
  const { moments = [], isDemo = false } = details;
  if (!isDemo && !canAddWedding(currentTier(), getWeddings())) return refuse(rulesText.weddingCap);
  const empty = { ...newWedding(newId(), details, serverNow()), isDemo };
  const result = applyChange(empty, (wedding) => ({ ...wedding, moments }));
  if (result.ok) {
    putWedding(result.wedding);
    updateSettings({ activeWeddingId: result.wedding.id });
  }
  return result;
}

export function useCanEdit(weddingId: string): boolean {
  const tier = useTier();
  const chosenId = useSettings((settings) => settings.editableWeddingId);
  return useWeddings(({ byId }) => {
    const wedding = byId[weddingId];
    return (
      wedding !== undefined &&
      (tier === 'pro' || canEditWedding(wedding, tier, Object.values(byId), chosenId))
    );
  });
}

export function useCanAddWedding(): boolean {
  const tier = useTier();
  return useWeddings(({ byId }) => canAddWedding(tier, Object.values(byId)));
}
