import type { Progress, ProgressChange } from '@domain/progress';
import { storeServerProgress } from '@/features/progress/collections';
import { readProgress, recordChange } from '@/features/progress/localProgress';
import { saveProgressOperation } from '@/features/progress/saveProgressOperation';
import { BackendError } from '@/services/backend/BackendError';
import type { Database } from '@/services/database/createDatabase';
import { startOutboxSender } from '@/services/outbox/startOutboxSender';
import type { Services } from '@/services/services';
import type { Session } from '@/services/session';
import { createSession } from '@/services/session/createSession';
import type { FakeServer } from '../fakes/FakeServer';
import { buildCatalog, CHILD_ID, USER_ID } from './builders';

const catalog = buildCatalog();

interface OpenRequest {
  payload: object;
  resolve: (response: unknown) => void;
  reject: (error: unknown) => void;
}

/**
 * The app's real database, outbox and progress code, on a network and a clock that the test controls.
 * It needs Jest's fake timers, with setImmediate left real.
 */
export class SimulatedDevice {
  /** Every request that this device ever sent, for late or repeated delivery. */
  readonly sentPayloads: object[] = [];
  readonly session: Session;
  clockErrorMs: number;
  private readonly server: FakeServer;
  private openRequest: OpenRequest | null = null;
  private stopSender: () => void;

  constructor(server: FakeServer, database: Database, clockErrorMs = 0) {
    const callFunction = (_name: string, payload: object) =>
      new Promise((resolve, reject) => {
        this.sentPayloads.push(payload);
        this.openRequest = { payload, resolve, reject };
      });
    this.server = server;
    this.clockErrorMs = clockErrorMs;
    this.session = createSession({ database, backend: { callFunction } } as unknown as Services, USER_ID);
    this.stopSender = startOutboxSender(this.session, [saveProgressOperation]);
  }

  readProgress(): Progress {
    return readProgress(this.session, CHILD_ID, catalog);
  }

  record(change: ProgressChange): Promise<void> {
    return this.runOnDeviceClock(() => recordChange(this.session, CHILD_ID, change));
  }

  receiveSnapshot(progress: Progress): void {
    storeServerProgress(this.session, CHILD_ID, progress);
  }

  async completeRequest(): Promise<void> {
    const request = this.takeOpenRequest();
    if (!request) return;
    const response = await this.server.callFunction('saveProgress', request.payload, USER_ID);
    await this.runOnDeviceClock(() => request.resolve(response));
  }

  timeOutRequest(): Promise<void> {
    return this.runOnDeviceClock(() =>
      this.takeOpenRequest()?.reject(new BackendError('deadline-exceeded', 'Timeout')),
    );
  }

  restart(): Promise<void> {
    this.stop();
    return this.runOnDeviceClock(
      () => (this.stopSender = startOutboxSender(this.session, [saveProgressOperation])),
    );
  }

  /** Restarts, and completes requests until the device sends no more. */
  async sync(): Promise<void> {
    await this.restart();
    while (this.openRequest) await this.completeRequest();
  }

  stop(): void {
    this.stopSender();
    this.openRequest = null;
  }

  private takeOpenRequest(): OpenRequest | null {
    const request = this.openRequest;
    this.openRequest = null;
    return request;
  }

  private async runOnDeviceClock(run: () => unknown): Promise<void> {
    jest.setSystemTime(this.server.getTime() + this.clockErrorMs);
    run();
    await new Promise(setImmediate);
  }
}
