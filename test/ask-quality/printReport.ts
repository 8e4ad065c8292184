// Usage: npx tsx test/ask-quality/printReport.ts

import {
  createAskAnswerer,
  createBaselineAnswerer,
  readQuestions,
  scoreAnswers,
  type Scores,
} from './evaluate';
import { indexStarterCourse } from './starterCourse';

function formatScores(scores: Scores): Record<string, string> {
  const cells = Object.entries(scores).map(([name, { count, total }]) => [
    name,
    `${((100 * count) / total).toFixed(1)}% (${count}/${total})`,
  ]);
  return Object.fromEntries(cells);
}

async function printReport(): Promise<void> {
  const index = await indexStarterCourse();
  for (const setName of ['held-out', 'tuning'] as const) {
    const questions = readQuestions(setName);
    console.log(`${setName} questions`);
    console.table({
      Ask: formatScores(scoreAnswers(questions, createAskAnswerer(index))),
      MiniSearch: formatScores(scoreAnswers(questions, createBaselineAnswerer(index))),
    });
  }
}

void printReport();
