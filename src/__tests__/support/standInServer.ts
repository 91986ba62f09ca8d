import { API_ERROR_STATUS } from '../../domain/api';
import { mergeWeddings } from '../../domain/merge';
import { weddingSchema } from '../../domain/schemas';

const ADDRESS = 'https://stand-in.invalid';
const PAGE = 50;

const record = (id, title, durationMs, addedAt) => ({
  id,
  title,
  durationMs,
  fileUrl: `${ADDRESS}/api/originals/${id}.mp3`,
  addedAt,
});

export const CATALOGUE = [
  record('orig_012', 'Processional in D', 184_000, '2025-03-02T10:00:00Z'),
  record('orig_013', 'Signing Air', 152_000, '2025-04-06T10:00:00Z'),
  record('orig_014', 'Bells for the Way Out', 121_000, '2025-05-04T10:00:00Z'),
];

const freshState = () => ({
  /** How long each request takes to arrive. Past the client's timeout, it never does. */
  delayMs: 0,
  /** `network` drops the connection; an error code is sent as the server would. */
  failure: null,
  /** 401 for every call that carries a token, however fresh. */
  refusesTokens: false,
  /** Awaited after a request has had its effect and before its reply leaves. */
  beforeReply: async (_request) => undefined,
  catalogue: [...CATALOGUE],
  /** `{ call: 'PUT /weddings/…', token, params, body }` for each request, in order. */
  requests: [],
  /** By id: `{ wedding, changedAt }`, where a deleted wedding is null. */
  stored: new Map(),
  refreshTokens: new Set(),
  tokens: new Set(),
  /** What another device is showing. */
  pairingCode: 'ABCD2345',
  deviceCount: 1,
});

let ticks = 0;

/** The backend in memory, for one sync group. It is reset before each test. */
export const standIn = {
  ...freshState(),
  address: ADDRESS,
  reset: () => void Object.assign(standIn, freshState()),
  calls: () => standIn.requests.map(({ call }) => call),
  wedding: (id) => standIn.stored.get(id)?.wedding,
  /** A write as any device of the group makes it. */
  put(wedding) {
    const before = standIn.wedding(wedding.id);
    const merged = mergeWeddings(before ?? wedding, wedding);
    if (JSON.stringify(merged) !== JSON.stringify(before))
      standIn.stored.set(wedding.id, { wedding: merged, changedAt: ++ticks });
    return merged;
  },
  remove: (id) => void standIn.stored.set(id, { wedding: null, changedAt: ++ticks }),
  /** An axios adapter, so that the app's own client runs in full above it. */
  adapter,
};

const ok = (data) => ({ status: 200, data });
const refuse = (code) => ({ status: API_ERROR_STATUS[code], data: { code, message: `Refused: ${code}.` } });

function issueTokens(refreshToken) {
  const token = `token-${++ticks}`;
  standIn.tokens.add(token);
  standIn.refreshTokens.add(refreshToken);
  return ok({ token, refreshToken });
}

function readChanges(updatedSince = new Date(0).toISOString()) {
  const changed = [...standIn.stored]
    .filter(([, { changedAt }]) => changedAt > Date.parse(updatedSince))
    .sort(([, first], [, second]) => first.changedAt - second.changedAt);
  const page = changed.slice(0, PAGE);
  return ok({
    weddings: page.flatMap(([, { wedding }]) => wedding ?? []),
    deletedIds: page.filter(([, { wedding }]) => !wedding).map(([id]) => id),
    cursor: new Date(page.at(-1)?.[1].changedAt ?? updatedSince).toISOString(),
    hasMore: changed.length > PAGE,
  });
}

function answer({ call, token, params, body }) {
  if (standIn.failure) return refuse(standIn.failure);
  if (call === 'POST /installs') return issueTokens(`refresh-${++ticks}`);
  if (call === 'POST /installs/refresh')
    return standIn.refreshTokens.has(body.refreshToken)
      ? issueTokens(body.refreshToken)
      : refuse('unauthorised');
  if (standIn.refusesTokens || !standIn.tokens.has(token)) return refuse('unauthorised');

  const id = call.split('/weddings/')[1];
  switch (id ? call.replace(id, ':id') : call) {
    case 'GET /originals':
      return ok(standIn.catalogue.filter(({ addedAt }) => !(new Date(addedAt) <= new Date(params?.since))));
    case 'GET /weddings':
      return readChanges(params?.updatedSince);
    case 'PUT /weddings/:id':
      if (!weddingSchema.safeParse(body).success) return refuse('invalid_request');
      return standIn.wedding(id) === null ? refuse('wedding_deleted') : ok(standIn.put(body));
    case 'DELETE /weddings/:id':
      standIn.remove(id);
      return { status: 204, data: '' };
    case 'GET /sync-group':
      return ok({ deviceCount: standIn.deviceCount });
    case 'POST /sync-group/codes':
      return ok({ code: 'WXYZ6789', expiresAt: new Date(Date.now() + 600_000).toISOString() });
    case 'POST /sync-group/join':
      if (body.code !== standIn.pairingCode) return refuse('pairing_code_invalid');
      return ok({ deviceCount: ++standIn.deviceCount });
    case 'POST /sync-group/leave':
      return ok({ deviceCount: (standIn.deviceCount = 1) });
    default:
      return refuse('not_found');
  }
}

async function adapter(config) {
  const request = {
    call: `${config.method.toUpperCase()} ${config.url}`,
    token: config.headers.Authorization?.replace('Bearer ', ''),
    params: config.params,
    body: config.data && JSON.parse(config.data),
  };
  standIn.requests.push(request);
  const { delayMs } = standIn;
  const limitMs = config.timeout || Infinity;
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, limitMs)));
  if (delayMs >= limitMs) throw new Error('Timed out');
  if (standIn.failure === 'network') throw new Error('Network Error');
  const { status, data } = answer(request);
  const text = data === '' ? '' : JSON.stringify(data);
  await standIn.beforeReply(request);
  return { status, data: text, headers: {}, config };
}
