import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const RESULTS_PATH = 'artifacts/benchmark.json';

export interface BenchmarkResult {
  name: string;
  value: number;
  /** The highest acceptable `value`. */
  limit: number;
}

export function readBenchmarkResults(): BenchmarkResult[] {
  return existsSync(RESULTS_PATH)
    ? (JSON.parse(readFileSync(RESULTS_PATH, 'utf8')) as BenchmarkResult[])
    : [];
}

export function writeBenchmarkResults(results: BenchmarkResult[]): void {
  mkdirSync(path.dirname(RESULTS_PATH), { recursive: true });
  writeFileSync(RESULTS_PATH, `${JSON.stringify(results, null, 2)}\n`);
}
