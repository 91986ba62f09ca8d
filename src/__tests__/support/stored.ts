import type { Wedding } from '../../domain/wedding/schemas';
import { encodeEnvelope } from '../../domain/formats/storedFormat';

const envelope = (data: unknown) => JSON.parse(encodeEnvelope(data));

/** What storage holds after some use, key to value. The first wedding is the active one. */
export function storedApp(weddings: Wedding[], { tier = 'free', settings = {} } = {}) {
  return {
    settings: envelope({
      askBeforeFading: false,
      demoSeen: true,
      activeWeddingId: weddings[0]?.id ?? null,
      editableWeddingId: null,
      ...settings,
    }),
    entitlement: envelope({ tier, proExpiresAt: null, trialUsed: false, ownsFullAccess: tier === 'full' }),
    ...Object.fromEntries(weddings.map((wedding) => [`wedding:${wedding.id}`, envelope(wedding)])),
  };
}
