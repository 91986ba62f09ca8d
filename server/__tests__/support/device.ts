import request from 'supertest';

import { changesSchema, pairingCodeSchema, tokensSchema, type Changes } from '../../../src/domain/api/api';
import type { Wedding } from '../../../src/domain/wedding/schemas';

/** One install, calling the API as the app does. */
export class Device {
  private cursor?: string;

  constructor(
    readonly url: string,
    public token: string,
    readonly refreshToken = '',
  ) {}

  static async install(url: string) {
    const { body } = await request(url).post('/api/installs').expect(201);
    const { token, refreshToken } = tokensSchema.parse(body);
    return new Device(url, token, refreshToken);
  }

  static async pair(url: string, secondUrl = url) {
    const [first, second] = [await Device.install(url), await Device.install(secondUrl)];
    await second.join(await first.code()).expect(200);
    return [first, second];
  }

  call(method: 'get' | 'put' | 'post' | 'delete', path: string) {
    return request(this.url)[method](`/api${path}`).auth(this.token, { type: 'bearer' });
  }

  put(wedding: Wedding) {
    return this.call('put', `/weddings/${wedding.id}`).send(wedding);
  }

  delete(wedding: Wedding) {
    return this.call('delete', `/weddings/${wedding.id}`);
  }

  async code() {
    return pairingCodeSchema.parse((await this.call('post', '/sync-group/codes').expect(201)).body).code;
  }

  join(code: string) {
    return this.call('post', '/sync-group/join').send({ code });
  }

  leave() {
    return this.call('post', '/sync-group/leave').expect(200, { deviceCount: 1 });
  }

  async refresh() {
    const { body } = await request(this.url)
      .post('/api/installs/refresh')
      .send({ refreshToken: this.refreshToken })
      .expect(200);
    this.token = tokensSchema.parse(body).token;
  }

  /** Everything that has changed since this device last read. */
  async pull() {
    const pages = [];
    do {
      const { body } = await this.call('get', '/weddings').query({ updatedSince: this.cursor }).expect(200);
      changesSchema.parse(body);
      pages.push(body as Changes);
      this.cursor = body.cursor;
    } while (pages.at(-1)!.hasMore);
    return {
      weddings: pages.flatMap((page) => page.weddings),
      deletedIds: pages.flatMap((page) => page.deletedIds),
      pages: pages.length,
    };
  }

  async pullNames() {
    return (await this.pull()).weddings.map(({ name }) => name).sort();
  }
}
