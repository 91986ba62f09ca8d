import { sourcesText } from '../../i18n/sources';
import { streamingLibrary } from '../../music/streaming-library';
import { showToast } from '../../shared/services/toast';
import { recheckReadiness } from './readiness';
import { refreshDeviceQueries } from './useDeviceQuery';

/** Asks for access to the streaming library, or gives it up. Every wedding's readiness follows. */
export async function setLibraryAccess(isAllowed: boolean): Promise<void> {
  try {
    await (isAllowed ? streamingLibrary.requestAuthorisation() : streamingLibrary.revokeAuthorisation?.());
  } catch {
    showToast(sourcesText.accessFailed, 'error');
  }
  refreshDeviceQueries();
  await recheckReadiness();
}
