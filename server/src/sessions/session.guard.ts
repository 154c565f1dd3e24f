import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError } from '../common/errors/api-error.js';
import { Public, type SessionRequest } from './session.decorators.js';
import { SessionsService } from './sessions.service.js';

/** Requires a bearer token on every route that is not marked @Public(). */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(Public, context.getHandler())) return true;

    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token ? await this.sessionsService.renewSession(token) : null;
    if (!session) throw new ApiError('unauthorized', 'Sign in again.');

    request.session = session;
    return true;
  }
}
