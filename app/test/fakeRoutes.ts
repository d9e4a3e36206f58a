import { CREDITS_PER_PERIOD, PACK_CREDITS, Refusal } from '@tryon/contract';
import { aGarment, aJob, aPhoto, aSearch, aSuccess, LINK } from './fixtures';

export const CODE = '123456';
export const TOKEN = 'session-token';

function refuse(code) {
  throw new Refusal(code, 'Refused by the fake server.');
}

const one = (rows, id) => rows.find((row) => row.id === id) ?? refuse('not_found');
const running = ({ status }) => status === 'queued' || status === 'generating';

function page(rows, { cursor = 0, limit }) {
  const end = Number(cursor) + Number(limit);
  return { items: rows.slice(Number(cursor), end), nextCursor: end < rows.length ? String(end) : null };
}

/** The API's routes over the state `s`. A handler that returns nothing answers 204. */
export function routesOver(s) {
  const add = (rows, row) => (rows.unshift(row), row);
  const hits = () => s.searches.flatMap((search) => search.hits);
  const favorable = (kind) => ({ tryon: s.tryOns, search: s.searches, product: hits() })[kind];
  const billing = () => ({ subscription: s.subscription, purchasesEnabled: s.purchasesEnabled });
  const session = () => ({ token: TOKEN, user: s.user });

  function grant(purchaseId, credits) {
    if (!s.purchaseIds.has(purchaseId)) s.balance += credits;
    s.purchaseIds.add(purchaseId);
    return billing();
  }

  function end(tryOn) {
    if (!running(tryOn) || s.outcome === 'hang') return tryOn;
    if (s.outcome !== 'succeed') return Object.assign(tryOn, { status: 'failed', errorCode: s.outcome });
    s.balance -= 1;
    return Object.assign(tryOn, aSuccess());
  }

  return {
    'GET /auth/options': () => s.signInOptions,
    'POST /auth/email/start': () => {},
    'POST /auth/email/verify': ({ body }) => (body.code === CODE ? session() : refuse('wrong_code')),
    'POST /auth/nonce': () => ({ nonce: 'raw-nonce' }),
    'POST /auth/oauth': session,
    'POST /auth/sign-out': () => {},
    'GET /me': () => s.user,
    'PATCH /me': ({ body }) => Object.assign(s.user, body),
    'DELETE /me': () => {},
    'GET /credits': () => ({ balance: s.balance, reserved: s.tryOns.filter(running).length }),
    'GET /pictures/:id': () => new Response(new Uint8Array([255, 216]), { headers: { 'content-type': 'image/jpeg' } }),

    'POST /photos': () =>
      s.rejectReason
        ? aPhoto({ status: 'rejected', rejectReason: s.rejectReason, imageUrl: null, thumbnailUrl: null })
        : (s.user.bodyPhoto = aPhoto()),

    'GET /garments': ({ query }) =>
      page(
        s.garments.filter(({ inWardrobe, category }) => inWardrobe && category === (query.category ?? category)),
        query,
      ),
    'POST /garments': ({ body }) =>
      add(s.garments, aGarment({ source: body.source, inWardrobe: body.inWardrobe === 'true', ...s.reading })),
    'POST /garments/from-link': ({ body: { title, imageUrl: _, ...details } }) =>
      add(s.garments, aGarment({ source: 'link', name: title, ...details })),
    'POST /garments/from-hit': ({ body }) =>
      add(
        s.garments,
        aGarment({ source: 'finder', name: one(hits(), body.hitId).title, inWardrobe: false, ...s.reading }),
      ),
    'GET /garments/:id': ({ id }) => one(s.garments, id),
    'PATCH /garments/:id': ({ id, body }) => Object.assign(one(s.garments, id), body),
    'DELETE /garments/:id': ({ id }) => void (one(s.garments, id).inWardrobe = false),

    'POST /tryons': ({ body, headers }) => {
      const key = headers['idempotency-key'];
      if (s.jobsByKey.has(key)) return s.jobsByKey.get(key);
      if (s.balance <= s.tryOns.filter(running).length) refuse('no_credits');
      const garments = body.garmentIds.map((id) => one(s.garments, id));
      const job = aJob({ garments, quality: body.quality, bodyPhotoId: body.bodyPhotoId ?? s.user.bodyPhoto.id });
      s.jobsByKey.set(key, job);
      return add(s.tryOns, job);
    },
    'GET /tryons': ({ query }) =>
      page(
        s.tryOns.filter((tryOn) => ['status', 'bodyPhotoId'].every((key) => tryOn[key] === (query[key] ?? tryOn[key]))),
        query,
      ),
    'GET /tryons/:id': async ({ id, query, signal }) => {
      const tryOn = one(s.tryOns, id);
      while (running(end(tryOn)) && Number(query.wait) && !signal.aborted && !s.unreachable) {
        await new Promise((resolve) => setTimeout(resolve, 20));
      }
      return tryOn;
    },
    'POST /tryons/:id/cancel': ({ id }) => {
      const tryOn = one(s.tryOns, id);
      return running(tryOn) ? Object.assign(tryOn, { status: 'cancelled' }) : tryOn;
    },

    'POST /link/resolve': () => LINK,
    'POST /search': () => add(s.searches, aSearch({ hits: s.hits })),
    'GET /searches/:id': ({ id }) => one(s.searches, id),
    'GET /hits/:id': ({ id }) => one(hits(), id),

    'GET /favorites/:kind': ({ kind, query }) =>
      page(
        favorable(kind).filter((row) => row.favorite),
        query,
      ),
    'PUT /favorites/:kind/:id': ({ kind, id }) => void (one(favorable(kind), id).favorite = true),
    'DELETE /favorites/:kind/:id': ({ kind, id }) => void (one(favorable(kind), id).favorite = false),

    'GET /billing': billing,
    'POST /billing/subscription': ({ body: { plan, purchaseId } }) => {
      const creditsPerPeriod = CREDITS_PER_PERIOD[plan];
      s.subscription = { plan, creditsPerPeriod, status: 'active', currentPeriodEnd: '2027-02-06T12:00:00.000Z' };
      return grant(purchaseId, creditsPerPeriod);
    },
    'POST /billing/subscription/cancel': () => ((s.subscription.status = 'cancelled'), billing()),
    'POST /billing/packs': ({ body }) => grant(body.purchaseId, PACK_CREDITS),
  };
}
