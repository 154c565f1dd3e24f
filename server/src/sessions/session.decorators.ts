import assert from 'node:assert';
import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Request } from 'express';
import { ApiErrors } from '../common/errors/api-errors.decorator.js';
import type { ActiveSession } from './sessions.service.js';

export interface SessionRequest extends Request {
  session?: ActiveSession;
}

/** Exempts a route from SessionGuard. */
export const Public = Reflector.createDecorator<void, true>({ transform: () => true });

/** Documents in OpenAPI that a route needs a token. SessionGuard enforces it regardless. */
export function ApiSession() {
  return applyDecorators(ApiBearerAuth(), ApiErrors('unauthorized', 'unavailable'));
}

export function getSession(context: ExecutionContext): ActiveSession {
  const { session } = context.switchToHttp().getRequest<SessionRequest>();
  assert(session, 'A @Public() route has no session');
  return session;
}

export const CurrentSession = createParamDecorator((_data: unknown, context) =>
  getSession(context),
);
