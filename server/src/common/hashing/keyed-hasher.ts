import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Settings } from '../../config/settings.js';

/** Hashes guessable values, which a copy of the database must not reveal without AUTH_SECRET. */
@Injectable()
export class KeyedHasher {
  constructor(private readonly settings: Settings) {}

  computeHash(purpose: 'email' | 'code' | 'client' | 'account', value: string): string {
    return createHmac('sha256', this.settings.AUTH_SECRET)
      .update(`${purpose}:${value}`)
      .digest('hex');
  }
}
