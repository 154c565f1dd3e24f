import { Module } from '@nestjs/common';
import { KeyedHasher } from './keyed-hasher.js';

@Module({ providers: [KeyedHasher], exports: [KeyedHasher] })
export class HashingModule {}
