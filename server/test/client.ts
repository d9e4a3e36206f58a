import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { picture } from './stand-in-engine';

/** Calls a server over HTTP. Every call answers `{ status, headers, body }`; a body is parsed JSON or a Buffer. */
export class Client {
  constructor(url, token = undefined, user = undefined) {
    Object.assign(this, { url, token, user });
  }

  /** `output` gives what the server has printed so far. */
  static async signIn(url, output, email = `${randomUUID()}@example.com`) {
    const guest = new Client(url);
    const codes = () => output().split(`Sign-in code for ${email}: `).slice(1);
    const printed = codes().length;
    const started = await guest.post('/auth/email/start', { email });
    if (started.status !== 204) throw new Error(`No code was sent: ${JSON.stringify(started.body)}`);
    while (codes().length === printed) await sleep(10);
    const { body } = await guest.post('/auth/email/verify', { email, code: codes().at(-1).slice(0, 6) });
    return new Client(url, body.token, body.user);
  }

  async call(method, path, body = undefined, headers = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(this.url + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(json && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = bytes.length > 0 && reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }

  get = (path, headers) => this.call('GET', path, undefined, headers);
  post = (path, body, headers) => this.call('POST', path, body, headers);
  put = (path, body) => this.call('PUT', path, body);
  patch = (path, body) => this.call('PATCH', path, body);
  delete = (path) => this.call('DELETE', path);

  upload(path, bytes, fields = {}) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), 'picture.jpg');
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    return this.post(path, form);
  }

  addPhoto = async (orders, look) => (await this.upload('/photos', await picture(orders, look))).body;
  addGarment = async (orders, fields) => (await this.upload('/garments', await picture(orders), fields)).body;
  credits = async () => (await this.get('/credits')).body;

  submit = (garments, quality = 'fast', headers = {}) =>
    this.post('/tryons', { garmentIds: [garments].flat().map(({ id }) => id), quality }, headers);

  outcome = async ({ id }) => (await this.get(`/tryons/${id}?wait=100`)).body;
  tryOn = async (garments, quality) => this.outcome((await this.submit(garments, quality)).body);
}
