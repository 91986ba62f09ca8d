import { revisionOf, rowAfterPut, updateSince } from '../../../server/services/revisions';
import { API_ERROR_STATUS } from '../../domain/api/api';
import { FORMAT_VERSION } from '../../domain/formats/storedFormat';
import { weddingSchema } from '../../domain/wedding/schemas';

const ADDRESS = 'https://stand-in.invalid';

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
  /** A wifi network answers every request with its own page. */
  isBehindSignIn: false,
  /** Until then, audio is still being rendered. */
  rendersUntil: 0,
  /** 401 for every call that carries a token, however fresh. */
  refusesTokens: false,
  /** Awaited after a request has had its effect and before its reply leaves. */
  beforeReply: async (_request) => undefined,
  catalogue: [...CATALOGUE],
  /** `{ call: 'PUT /weddings/…', token, params, encoding, body }` for each request, in order. */
  requests: [],
  /** By id, the rows that the real server would hold. */
  stored: new Map(),
  refreshTokens: new Set(),
  tokens: new Set(),
  /** What another device is showing. */
  pairingCode: 'ABCD2345',
  deviceCount: 1,
  /** How far the server's clock is ahead of the test's. */
  clockLeadMs: 0,
  lastWriteAt: 0,
});

let ticks = 0;

const now = () => Date.now() + standIn.clockLeadMs;
const nextWriteAt = () => (standIn.lastWriteAt = Math.max(now(), standIn.lastWriteAt + 1));

function write(id, json, expected?) {
  standIn.stored.set(id, rowAfterPut(standIn.stored.get(id), { id, json, expected }, nextWriteAt()));
  return revisionOf(standIn.stored.get(id));
}

/** The backend in memory, for one sync group. It is reset before each test. */
export const standIn = {
  ...freshState(),
  address: ADDRESS,
  reset: () => void Object.assign(standIn, freshState()),
  calls: () => standIn.requests.map(({ call }) => call),
  /** Null once it is deleted. */
  wedding(id) {
    const document = standIn.stored.get(id)?.document;
    return document && weddingSchema.parse(JSON.parse(document));
  },
  weddings: () => [...standIn.stored.keys()].flatMap((id) => standIn.wedding(id) ?? []),
  /** A write as any device of the group makes it. It overrules a delete, as a pairing does. */
  put(wedding) {
    write(wedding.id, JSON.parse(JSON.stringify(wedding)), revisionOf(standIn.stored.get(wedding.id)));
    return standIn.wedding(wedding.id);
  },
  remove: (id) => void standIn.stored.set(id, { document: null, changed_at: nextWriteAt(), history: null }),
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

function listRevisions() {
  const listing = { format: FORMAT_VERSION, now: new Date(now()).toISOString(), weddings: {}, deleted: {} };
  for (const [id, row] of standIn.stored)
    listing[row.document ? 'weddings' : 'deleted'][id] = revisionOf(row);
  return ok(listing);
}

function okOrRefused(reply) {
  try {
    return ok(reply());
  } catch (error) {
    return refuse(error.code ?? 'invalid_request');
  }
}

function answer({ call, token, params, body }) {
  if (standIn.failure) return refuse(standIn.failure);
  if (call.startsWith('HEAD ')) {
    if (!standIn.catalogue.some(({ fileUrl }) => call.endsWith(fileUrl))) return refuse('not_found');
    return { status: Date.now() < standIn.rendersUntil ? 202 : 200, data: '' };
  }
  if (call === 'POST /installs') return issueTokens(`refresh-${++ticks}`);
  if (call === 'POST /installs/refresh')
    return standIn.refreshTokens.has(body.refreshToken)
      ? issueTokens(body.refreshToken)
      : refuse('unauthorised');
  if (standIn.refusesTokens || !standIn.tokens.has(token)) return refuse('unauthorised');

  if (call === 'GET /weddings/revisions') return listRevisions();
  const id = call.split('/weddings/')[1];
  switch (id ? call.replace(id, ':id') : call) {
    case 'GET /originals':
      return ok(standIn.catalogue.filter(({ addedAt }) => !(new Date(addedAt) <= new Date(params?.since))));
    case 'GET /weddings/:id':
      return okOrRefused(() => updateSince(standIn.stored.get(id), Date.parse(params.updatedSince)));
    case 'PUT /weddings/:id':
      return okOrRefused(() => ({ revision: write(id, body, params.revision) }));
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
    case 'DELETE /sync-group':
      for (const held of [standIn.stored, standIn.tokens, standIn.refreshTokens]) held.clear();
      return { status: 204, data: '' };
    default:
      return refuse('not_found');
  }
}

async function adapter(config) {
  // React Native does the gzip (NetworkingModule.kt, RCTNetworking.mm), so the server reads what the app handed over.
  const json = config.data && String(Buffer.from(config.data));
  const request = {
    call: `${config.method.toUpperCase()} ${config.url}`,
    token: config.headers.Authorization?.replace('Bearer ', ''),
    params: config.params,
    encoding: config.headers['Content-Encoding'],
    body: json && JSON.parse(json),
  };
  standIn.requests.push(request);
  const { delayMs } = standIn;
  const limitMs = config.timeout || Infinity;
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, limitMs)));
  if (delayMs >= limitMs) throw new Error('Timed out');
  if (standIn.failure === 'network') throw new Error('Network Error');
  if (standIn.isBehindSignIn)
    return { status: 200, data: '<html>Welcome</html>', headers: { 'content-type': 'text/html' }, config };
  const { status, data } = answer(request);
  if (status === 202) await new Promise((resolve) => setTimeout(resolve, 5000));
  const text = data === '' ? '' : JSON.stringify(data);
  await standIn.beforeReply(request);
  return { status, data: text, headers: {}, config };
}
