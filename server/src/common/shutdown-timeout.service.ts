import type { Server } from 'node:http';
import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { Settings } from '../config/settings.js';

/**
 * Bounds the wait for open requests at shutdown. Node stops enforcing `requestTimeout` when a
 * server starts to close, so a stalled upload would otherwise keep the process alive indefinitely.
 */
@Injectable()
export class ShutdownTimeoutService implements BeforeApplicationShutdown {
  constructor(
    private readonly adapterHost: HttpAdapterHost,
    private readonly settings: Settings,
  ) {}

  beforeApplicationShutdown(): void {
    const server: Server = this.adapterHost.httpAdapter.getHttpServer();
    const timeoutMs = this.settings.SHUTDOWN_TIMEOUT_SECONDS * 1000;
    setTimeout(() => server.closeAllConnections(), timeoutMs).unref();
  }
}
