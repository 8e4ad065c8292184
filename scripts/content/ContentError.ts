export interface ContentProblem {
  /** Relative to the content directory. */
  file: string;
  /** Such as `title` or `entry 2, price.amount`. Absent when the file as a whole is the problem. */
  field?: string;
  message: string;
}

function formatProblem({ file, field, message }: ContentProblem): string {
  return field ? `${file}: ${field}: ${message}` : `${file}: ${message}`;
}

/** Holds every problem of one run, so that the author can fix them together. */
export class ContentError extends Error {
  constructor(readonly problems: ContentProblem[]) {
    super(problems.map(formatProblem).join('\n'));
    this.name = 'ContentError';
  }
}

export function getErrorMessage(error: unknown): string {
  return (error as Error).message;
}

/** Runs independent validation steps to their end and gathers what they report. */
export class ProblemCollector {
  private readonly problems: ContentProblem[] = [];

  add(...problems: ContentProblem[]): void {
    this.problems.push(...problems);
  }

  /** Returns null, and keeps the problems, when `step` rejects with a ContentError. */
  async capture<Result>(step: Promise<Result>): Promise<Result | null> {
    try {
      return await step;
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      this.add(...error.problems);
      return null;
    }
  }

  throwIfAny(): void {
    if (this.problems.length > 0) throw new ContentError(this.problems);
  }
}
