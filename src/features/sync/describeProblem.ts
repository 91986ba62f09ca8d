import { LIMITS } from '../../domain/wedding/limits';
import { syncText } from '../../i18n/sync';
import { failureCodeOf } from '../../shared/services/api';
import type { SyncProblem } from '../../stores/sync/syncState';

const text = syncText.problems;

export function describeProblem({ code, weddingName, limit }: SyncProblem, noAnswer = text.waiting): string {
  if (weddingName && limit) return text.tooMany(weddingName, LIMITS[limit], limit);
  if (weddingName && code !== 'storage_full')
    return code === 'invalid_request'
      ? text.refused(weddingName)
      : text.tooLarge(weddingName, LIMITS.requestBytes / 1024 ** 2);
  const messages: Partial<Record<SyncProblem['code'], string>> = {
    no_address: text.noAddress,
    unknown_install: text.unknownInstall,
    not_found: text.oldServer,
    sign_in_page: text.signInPage,
    bad_reply: text.badReply,
    too_many_requests: text.busy,
    device: text.device,
    storage_full: text.groupFull,
    wedding_too_large: text.mergeTooLarge,
    pairing_code_invalid: text.wrongCode,
    already_paired: text.ownCode,
  };
  return messages[code] ?? noAnswer;
}

/**
 * Describes the failure of something that the user asked for. Unlike a sync round it is not retried, so the message
 * promises no retry.
 */
export const describeFailure = (error: unknown): string =>
  describeProblem({ code: failureCodeOf(error) ?? 'device' }, text.unreachable);
