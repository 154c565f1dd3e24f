import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Raw, Repository } from 'typeorm';
import { Settings } from '../config/settings.js';
import { createExpiry, IS_UNEXPIRED } from '../database/expiry.js';
import { Session } from './entities/session.entity.js';

const TOKEN_BYTES = 32;

export type ActiveSession = Pick<Session, 'tokenHash' | 'uid'>;

@Injectable()
export class SessionsService {
  constructor(
    @InjectRepository(Session) private readonly sessions: Repository<Session>,
    private readonly settings: Settings,
  ) {}

  /** Returns the new session's token, of which only a hash is stored. */
  async createSession(transaction: EntityManager, uid: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await transaction.insert(Session, {
      tokenHash: hashToken(token),
      uid,
      expiresAt: this.createIdleExpiry(),
    });
    return token;
  }

  /** Returns the token's session and restarts its idle period, or null if there is none. */
  async renewSession(token: string): Promise<ActiveSession | null> {
    const tokenHash = hashToken(token);
    const session = await this.sessions.findOneBy({ tokenHash, expiresAt: IS_UNEXPIRED });
    if (session) {
      // Extending at most hourly keeps concurrent requests from queueing for this row's lock.
      const idleDays = this.settings.SESSION_IDLE_DAYS;
      const isStale = Raw(column => `${column} < now() + interval '${idleDays} days -1 hour'`);
      await this.sessions.update(
        { tokenHash, expiresAt: isStale },
        { expiresAt: this.createIdleExpiry() },
      );
    }
    return session;
  }

  async revokeSession({ tokenHash }: ActiveSession): Promise<void> {
    await this.sessions.delete({ tokenHash });
  }

  private createIdleExpiry(): () => string {
    return createExpiry(this.settings.SESSION_IDLE_DAYS, 'days');
  }
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
