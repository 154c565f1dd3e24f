import { Mutex } from 'async-mutex';
import { capturesTable } from '../../database/captures';
import { applyUploadError, type Capture } from '../../domain/capture/capture';
import type { AppServices } from '../appServices';
import { recoverCaptures } from './recoverCaptures';
import { uploadCapture } from './uploadCapture';
import { claimNextCapture, recordOutcome } from './uploadRecords';

const FIRST_BACKOFF_MILLISECONDS = 2_000;
const BACKOFF_FACTOR = 4;
const STORAGE_BACKOFF_MILLISECONDS = 30_000;

/**
 * Uploads queued captures one at a time, oldest first, while the device is online and signed in.
 * The queue itself is the captures table, so it survives a restart.
 */
export class UploadQueue {
  private readonly mutex = new Mutex();
  private unsubscribeFunctions: (() => void)[] = [];
  private activeUpload: { captureId: string; controller: AbortController } | null = null;
  private backoffTimer: ReturnType<typeof setTimeout> | null = null;
  private isStopped = false;

  constructor(private readonly services: AppServices) {}

  start(): void {
    const { database, isOnline, session } = this.services;
    this.unsubscribeFunctions = [
      isOnline.subscribe(() => this.handleAccessChange()),
      session.subscribe(() => this.handleAccessChange()),
      database.subscribe(async tableNames => {
        if (tableNames.has(capturesTable.name)) await this.handleCapturesChange();
      }),
    ];
    // A failed clean-up blocks no upload, and is repeated at the next launch.
    this.mutex.runExclusive(() => recoverCaptures(this.services)).catch(() => undefined);
    this.scheduleUpload();
  }

  /** Aborts the upload in progress. Nothing is written afterwards. */
  stop(): void {
    this.isStopped = true;
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    this.activeUpload?.controller.abort();
    this.clearBackoff();
  }

  private canUpload(): boolean {
    const { isOnline, session } = this.services;
    return !this.isStopped && isOnline.getState() && session.getState().status === 'signed_in';
  }

  private handleAccessChange(): void {
    if (!this.canUpload()) this.activeUpload?.controller.abort();
    this.clearBackoff();
    this.scheduleUpload();
  }

  private async handleCapturesChange(): Promise<void> {
    this.scheduleUpload();
    const upload = this.activeUpload;
    if (!upload) return;
    const capture = await capturesTable.find(this.services.database, upload.captureId);
    if (capture?.status !== 'parsing') upload.controller.abort();
  }

  private scheduleUpload(): void {
    void this.mutex.runExclusive(async () => {
      if (!this.canUpload() || this.backoffTimer !== null) return;
      try {
        const capture = await claimNextCapture(this.services.database);
        if (capture) await this.processCapture(capture);
      } catch {
        // SQLite refuses writes, as on a full disk.
        this.startBackoff(STORAGE_BACKOFF_MILLISECONDS);
      }
    });
  }

  private async processCapture(capture: Capture): Promise<void> {
    const { database } = this.services;
    const controller = new AbortController();
    if (!this.canUpload()) controller.abort();
    this.activeUpload = { captureId: capture.id, controller };
    const outcome = await uploadCapture(this.services, capture, controller.signal);
    this.activeUpload = null;
    if (this.isStopped) return;

    const isRetried =
      outcome.status === 'failed' && applyUploadError(capture, outcome.error).status === 'queued';
    if (isRetried)
      this.startBackoff(FIRST_BACKOFF_MILLISECONDS * BACKOFF_FACTOR ** capture.failedAttemptCount);
    await recordOutcome(database, capture.id, outcome).catch(() =>
      recordOutcome(database, capture.id, { status: 'failed', error: 'storage_full' }),
    );
  }

  private startBackoff(milliseconds: number): void {
    this.clearBackoff();
    if (this.isStopped) return;
    this.backoffTimer = setTimeout(() => {
      this.backoffTimer = null;
      this.scheduleUpload();
    }, milliseconds);
  }

  private clearBackoff(): void {
    if (this.backoffTimer !== null) clearTimeout(this.backoffTimer);
    this.backoffTimer = null;
  }
}
