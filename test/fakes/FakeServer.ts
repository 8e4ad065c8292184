import type { Entitlement } from '@domain/access';
import { assembleCatalog, type Catalog, type CatalogManifest, type Lesson } from '@domain/catalog';
import { acceptEntries, EMPTY_PROGRESS, type Progress, type SaveProgressRequest } from '@domain/progress';
import type { QueryFilter, QueryOrder, QuerySpec } from '@/services/backend/backend';
import { BackendError } from '@/services/backend/BackendError';

type Fields = Record<string, unknown>;
export type FunctionHandler = (payload: never, userId: string) => unknown;

function cloneJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

function compareValues(first: unknown, second: unknown): number {
  if (first === second) return 0;
  return (first as number) < (second as number) ? -1 : 1;
}

function matchesFilter(document: Fields, [field, operator, value]: QueryFilter): boolean {
  if (operator === 'in') return (value as unknown[]).includes(document[field]);
  const order = compareValues(document[field], value);
  const results = { '==': order === 0, '<': order < 0, '<=': order <= 0, '>': order > 0, '>=': order >= 0 };
  return document[field] !== undefined && results[operator];
}

function compareToCursor(document: Fields, cursor: unknown[], orderBy: QueryOrder[]): number {
  const orders = orderBy.map(
    ([field, direction], index) =>
      compareValues(document[field], cursor[index]) * (direction === 'asc' ? 1 : -1),
  );
  return orders.find((order) => order !== 0) ?? 0;
}

/** Firestore and the functions in memory, shared by any number of devices. It enforces no rules. */
export class FakeServer {
  /** Tests add the functions that their screen calls. */
  readonly functions: Record<string, FunctionHandler> = {
    saveProgress: (request: SaveProgressRequest, userId) => this.saveProgress(request, userId),
    deleteChild: ({ childId }: { childId: string }, userId) => {
      this.set(`users/${userId}/children/${childId}`, { deletedAt: this.getTime() });
      this.delete(`users/${userId}/progress/${childId}`);
    },
  };
  getTime = (): number => Date.now();

  private readonly documents = new Map<string, object>();
  private readonly listeners = new Set<() => void>();

  get<Document = Fields>(path: string): Document | null {
    const data = this.documents.get(path);
    return data ? ({ ...cloneJson(data), id: path.split('/').at(-1) } as Document) : null;
  }

  set(path: string, data: object): void {
    this.documents.set(path, cloneJson(data));
    this.listeners.forEach((listener) => listener());
  }

  delete(path: string): void {
    this.documents.delete(path);
    this.listeners.forEach((listener) => listener());
  }

  query<Document = Fields>({ path, where = [], orderBy = [], startAfter, limit }: QuerySpec): Document[] {
    return [...this.documents.keys()]
      .filter((documentPath) => documentPath.slice(0, documentPath.lastIndexOf('/')) === path)
      .sort()
      .map((documentPath) => this.get(documentPath) as Fields)
      .filter((document) => where.every((filter) => matchesFilter(document, filter)))
      .filter((document) => !startAfter || compareToCursor(document, startAfter, orderBy) > 0)
      .sort((first, second) =>
        compareToCursor(
          first,
          orderBy.map(([field]) => second[field]),
          orderBy,
        ),
      )
      .slice(0, limit) as Document[];
  }

  subscribe(onChange: () => void): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  async callFunction(name: string, payload: object, userId: string): Promise<unknown> {
    const handleRequest = this.functions[name];
    if (!handleRequest) throw new Error(`FakeServer.functions has no handler named ${name}`);
    return cloneJson(await handleRequest(cloneJson(payload) as never, userId));
  }

  /** `getMarkdown` supplies each lesson's text. */
  publishCatalog({ lessons, ...manifest }: Catalog, getMarkdown: (lesson: Lesson) => string): void {
    this.query<Lesson>({ path: 'lessons' }).forEach(({ id }) => this.documents.delete(`lessons/${id}`));
    for (const lesson of lessons) {
      this.documents.set(`lessons/${lesson.id}`, { ...lesson, catalogVersion: manifest.version });
      this.documents.set(`courses/${lesson.courseId}/lessonContents/${lesson.id}`, {
        bodyMarkdown: getMarkdown(lesson),
      });
    }
    this.set('catalog/current', manifest);
  }

  private saveProgress({ childId, entries }: SaveProgressRequest, userId: string): object {
    const child = this.get(`users/${userId}/children/${childId}`);
    if (!child || 'deletedAt' in child) {
      throw new BackendError(
        'not-found',
        `childId ${childId} is unavailable`,
        child ? 'childDeleted' : 'childNotFound',
      );
    }
    const path = `users/${userId}/progress/${childId}`;
    const manifest = this.get('catalog/current') as CatalogManifest;
    const current = { ...EMPTY_PROGRESS, ...this.documents.get(path) } as Progress;
    const serverTime = this.getTime();
    const { progress, outcomes } = acceptEntries(current, entries, {
      catalog: assembleCatalog(manifest, this.query<Lesson>({ path: 'lessons' })) as Catalog,
      entitlements: this.query<Entitlement>({ path: `users/${userId}/entitlements` }),
      serverTime,
    });
    const savedProgress = { ...progress, revision: current.revision + 1 };
    this.set(path, savedProgress);
    return { progress: savedProgress, outcomes, serverTime };
  }
}
