import { calendarDay } from '../../domain/reminders/attention';
import { ownWeddings } from '../../domain/tiers/tiers';
import { weddingInUse } from '../../domain/wedding/weddingInUse';
import { currentTier, useEntitlement } from '../billing/entitlementStore';
import { updateSettings, useSettings } from '../persistence/settingsStore';
import { getWeddings, useWeddings } from './weddingsStore';

function chooseEditable(): void {
  const { editableWeddingId: chosenId, activeWeddingId } = useSettings.getState();
  const weddings = currentTier() === 'pro' ? [] : ownWeddings(getWeddings());
  const isOverCap = weddings.length > 1;
  if (isOverCap && weddings.some(({ id }) => id === chosenId)) return;
  const editableWeddingId =
    (isOverCap && weddingInUse(weddings, activeWeddingId, calendarDay(new Date()))?.id) || null;
  if (editableWeddingId !== chosenId) updateSettings({ editableWeddingId });
}

/**
 * Without Pro only one wedding is editable. When a device comes to hold more (Pro lapses, or one arrives by
 * pairing, a restore or a wedding file), the wedding in use becomes that one, until the user chooses another.
 */
export function watchEditableWedding(): () => void {
  const stops = [useWeddings.subscribe(chooseEditable), useEntitlement.subscribe(chooseEditable)];
  chooseEditable();
  return () => stops.forEach((stop) => stop());
}

/** Opens a wedding, and makes it the editable one where only one can be. */
export function carryOnWith(weddingId: string): void {
  updateSettings({ activeWeddingId: weddingId, editableWeddingId: weddingId });
  chooseEditable();
}
