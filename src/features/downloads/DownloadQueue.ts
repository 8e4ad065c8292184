import type { DownloadSource } from '@domain/downloads';
import { createStore } from 'zustand';
import type { Session } from '@/services/session';
import { readCopyStatus, saveFile } from './savedFiles';

/** Maps the id of each queued or running download to its progress, in whole percent. */
export type ProgressById = Record<string, number>;

interface Job {
  controller: AbortController;
  completion: Promise<void>;
}

/**
 * Videos download one at a time, so that the first lesson of a course is ready early and no signed URL expires
 * while it waits. Documents have a queue of their own, so that they never wait for a course.
 */
export class DownloadQueue {
  readonly progressStore = createStore<ProgressById>(() => ({}));
  private readonly session: Session;
  private readonly jobs = new Map<string, Job>();
  private readonly queueTails = { video: Promise.resolve(), document: Promise.resolve() };

  constructor(session: Session) {
    this.session = session;
  }

  /** Resolves once the current version is saved. A second call for the same source joins the first. */
  enqueue(source: DownloadSource): Promise<void> {
    const existingJob = this.jobs.get(source.id);
    if (existingJob) return existingJob.completion;
    if (readCopyStatus(this.session, source) === 'current') return Promise.resolve();

    const controller = new AbortController();
    const queueName = source.kind === 'lessonVideo' ? 'video' : 'document';
    const completion = this.queueTails[queueName].then(() => this.runJob(source, controller.signal));
    // The caller handles the failure; the next job only waits for the end.
    this.queueTails[queueName] = completion.catch(() => undefined);
    this.jobs.set(source.id, { controller, completion });
    this.progressStore.setState({ [source.id]: 0 });
    return completion;
  }

  cancel(sourceId: string): void {
    this.jobs.get(sourceId)?.controller.abort();
    this.removeJob(sourceId);
  }

  cancelAll(): void {
    [...this.jobs.keys()].forEach((sourceId) => this.cancel(sourceId));
  }

  private async runJob(source: DownloadSource, signal: AbortSignal): Promise<void> {
    const reportProgress = (fraction: number): void => {
      if (!signal.aborted) this.progressStore.setState({ [source.id]: Math.floor(fraction * 100) });
    };
    try {
      await saveFile(this.session, source, signal, reportProgress);
    } finally {
      // After a cancellation, the id may already belong to a newer job.
      if (!signal.aborted) this.removeJob(source.id);
    }
  }

  private removeJob(sourceId: string): void {
    if (!this.jobs.delete(sourceId)) return;
    const progressById = { ...this.progressStore.getState() };
    delete progressById[sourceId];
    this.progressStore.setState(progressById, true);
  }
}

const queuesBySession = new WeakMap<Session, DownloadQueue>();

export function getDownloadQueue(session: Session): DownloadQueue {
  const queue = queuesBySession.get(session) ?? new DownloadQueue(session);
  queuesBySession.set(session, queue);
  return queue;
}
