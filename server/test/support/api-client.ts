import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { Inbox } from './inbox.js';

export function createEmailAddress(): string {
  return `cook-${randomUUID()}@example.com`;
}

export function createWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export class ApiClient {
  readonly http: ReturnType<typeof supertest>;

  constructor(
    readonly url: string,
    private readonly inbox: Inbox,
  ) {
    this.http = supertest(url);
  }

  requestCode(email: unknown) {
    return this.http.post('/auth/code').send({ email });
  }

  verifyCode(email: string, code: unknown) {
    return this.http.post('/auth/verify').send({ email, code });
  }

  async receiveCode(email: string): Promise<string> {
    await this.requestCode(email).expect(204);
    return this.inbox.getLatestCode(email);
  }

  async signIn(email = createEmailAddress()) {
    const code = await this.receiveCode(email);
    const { body } = await this.verifyCode(email, code).expect(200);
    return { email, code, ...(body as { token: string; uid: string; isNewAccount: boolean }) };
  }

  sendRequest(method: 'get' | 'post' | 'delete', path: string, token: string) {
    return this.http[method](path).auth(token, { type: 'bearer' });
  }

  getRecipes(token: string, since?: string) {
    return this.sendRequest('get', '/recipes', token).query({ since });
  }

  uploadReceipt(token: string, image: Buffer | string) {
    return this.sendRequest('post', '/receipts', token).attach(
      'image',
      toBuffer(image),
      'receipt.jpg',
    );
  }

  uploadRecording(token: string, audio: Buffer | string) {
    return this.sendRequest('post', '/voice', token).attach(
      'audio',
      toBuffer(audio),
      'recording.m4a',
    );
  }
}

// Supertest would read a string as a file path.
function toBuffer(content: Buffer | string): Buffer {
  return typeof content === 'string' ? Buffer.from(content) : content;
}
