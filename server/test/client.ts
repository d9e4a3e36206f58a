import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { BodyPhoto, Credits, Garment, Quality, TryOn, User } from '@tryon/contract';
import { picture, type Orders } from './orders';

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else a Buffer. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}
type Fields = Record<string, string | boolean>;
type Garments = { id: string } | { id: string }[];

/** Calls a server over HTTP. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly user?: User,
  ) {}

  /** `output` gives what the server has printed so far. */
  static async signIn(url: string, output: () => string, email = `${randomUUID()}@example.com`): Promise<Client> {
    const guest = new Client(url);
    const codes = () => output().split(`Sign-in code for ${email}: `).slice(1);
    const printed = codes().length;
    const started = await guest.post('/auth/email/start', { email });
    if (started.status !== 204) throw new Error(`No code was sent: ${JSON.stringify(started.body)}`);
    while (codes().length === printed) await sleep(10);
    const { body } = await guest.post('/auth/email/verify', { email, code: codes()[printed].slice(0, 6) });
    return new Client(url, body.token, body.user);
  }

  async call(method: string, path: string, body?: object, headers = {}): Promise<Reply> {
    const json = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(this.url + path, {
      method,
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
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

  get = (path: string, headers?: object) => this.call('GET', path, undefined, headers);
  post = (path: string, body?: object, headers?: object) => this.call('POST', path, body, headers);
  put = (path: string, body?: object) => this.call('PUT', path, body);
  patch = (path: string, body?: object) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  upload(path: string, bytes: Uint8Array, fields: Fields = {}): Promise<Reply> {
    const form = new FormData();
    form.append('file', new Blob([bytes as BlobPart]), 'picture.jpg');
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    return this.post(path, form);
  }

  addPhoto = async (orders?: Orders, look?: object): Promise<BodyPhoto> =>
    (await this.upload('/photos', await picture(orders, look))).body;
  addGarment = async (orders?: Orders, fields?: Fields): Promise<Garment> =>
    (await this.upload('/garments', await picture(orders), fields)).body;
  credits = async (): Promise<Credits> => (await this.get('/credits')).body;

  submit = (garments: Garments, quality: Quality = 'fast', headers = {}) =>
    this.post('/tryons', { garmentIds: [garments].flat().map(({ id }) => id), quality }, headers);

  outcome = async ({ id }: { id: string }): Promise<TryOn> => (await this.get(`/tryons/${id}?wait=100`)).body;
  tryOn = async (garments: Garments, quality?: Quality) => this.outcome((await this.submit(garments, quality)).body);
}
