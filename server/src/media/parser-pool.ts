import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import PQueue from 'p-queue';
import type { Tinypool } from 'tinypool';
import { ApiError } from '../common/errors/api-error.js';
import { Settings } from '../config/settings.js';
import type { ParseJob, ParseOutcome } from './parse-job.js';
import { createWorkerPool, waitUntilReady } from './worker-pool.js';

export const PARSER_POOL_OPTIONS = Symbol('PARSER_POOL_OPTIONS');

export interface ParserPoolOptions {
  /** A module that exports `handleJob` and `confirmReady`; see parser-worker.ts. */
  workerUrl: URL;
  workerCount: number;
}

/** Runs one kind of parser in worker processes. Each feature module provides its own instance. */
@Injectable()
export class ParserPool<Result> implements OnModuleInit, OnApplicationShutdown {
  /** The number of uploads that may be in transfer, queued or running at once. */
  readonly capacity: number;

  private readonly logger = new Logger(ParserPool.name);
  private readonly workers: Tinypool;
  // Jobs wait here instead of in Tinypool, whose single abort signal would count waiting time
  // towards the timeout and would restart a worker whenever a client disconnects.
  private readonly queue: PQueue;

  constructor(
    @Inject(PARSER_POOL_OPTIONS) { workerUrl, workerCount }: ParserPoolOptions,
    private readonly settings: Settings,
  ) {
    this.capacity = workerCount * (1 + settings.QUEUED_UPLOADS_PER_WORKER);
    this.workers = createWorkerPool(workerUrl, workerCount);
    this.queue = new PQueue({ concurrency: workerCount });
  }

  async onModuleInit(): Promise<void> {
    await waitUntilReady(this.workers);
  }

  // Nest calls this hook after the HTTP server has answered its last request.
  async onApplicationShutdown(): Promise<void> {
    await this.queue.onIdle();
    await this.workers.destroy();
  }

  /** `disconnectSignal` drops the job while it is queued. A running job finishes. */
  async parseMedia(job: ParseJob, disconnectSignal: AbortSignal): Promise<Result> {
    disconnectSignal.throwIfAborted();
    const queueController = new AbortController();
    const dropJob = () => queueController.abort(disconnectSignal.reason);
    disconnectSignal.addEventListener('abort', dropJob);

    const outcome = await this.queue.add(
      () => {
        disconnectSignal.removeEventListener('abort', dropJob);
        return this.runJob(job);
      },
      { signal: queueController.signal },
    );
    if ('result' in outcome) return outcome.result;

    const { reason, message } = outcome.refusal;
    throw new ApiError(reason === 'too_large' ? 'payload_too_large' : 'unreadable_media', message);
  }

  private async runJob(job: ParseJob): Promise<ParseOutcome<Result>> {
    const signal = AbortSignal.timeout(this.settings.PARSE_TIMEOUT_SECONDS * 1000);
    try {
      return await this.workers.run(job, { name: 'handleJob', signal });
    } catch (error) {
      this.logger.error({ err: error, isTimeout: signal.aborted }, 'Parse job failed');
      throw new ApiError('parsing_failed', 'We could not finish reading that. Try again.', 5);
    }
  }
}
