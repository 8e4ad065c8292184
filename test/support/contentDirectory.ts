import { copyFileSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';

export const SHORT_VIDEO_PATH = 'dev/sample-media/clips/floating-6s.mp4';
export const LONG_VIDEO_PATH = 'dev/sample-media/clips/gliding-60s.mp4';

export const LESSON_BODY = `Start gently.

## Steps

1. **Sit down.** Hold your child.

## Safety

Stay within reach.
`;

/** A temporary content directory. It starts valid, with `trickles` in course `bath` and `kicks` in `pool`. */
export class ContentDirectory {
  readonly path = mkdtempSync(path.join(tmpdir(), 'paddlekin-content-'));

  constructor() {
    this.writeYaml('stages.yaml', [{ id: 'confidence', title: 'Confidence' }]);
    this.writeYaml('courses.yaml', [
      { id: 'bath', stage: 'confidence', title: 'Bath', price: { amount: 19, currency: 'EUR' } },
      { id: 'pool', stage: 'confidence', title: 'Pool' },
    ]);
    this.writeYaml('stamps.yaml', [{ id: 'diver', title: 'Diver', rule: 'beadEarned', bead: 'under' }]);
    this.writeYaml('exercises.yaml', [
      { key: 'float', title: 'Float', illustration: 'pool', instructions: 'Float.' },
    ]);
    this.writeYaml('tiers.yaml', [{ id: 'monthly', price: { amount: 9.99, currency: 'EUR' } }]);
    this.addLesson('bath/01-trickles.md', 'trickles', { bead: 'face' });
    this.addLesson('pool/01-kicks.md', 'kicks');
  }

  write(file: string, data: string | Uint8Array): void {
    writeFileSync(this.preparePath(file), data);
  }

  writeYaml(file: string, data: unknown): void {
    this.write(file, stringify(data));
  }

  /** `file` is relative to `lessons/`. */
  writeLesson(file: string, id: string, fields: object = {}, body = LESSON_BODY): void {
    const frontMatter = stringify({
      id,
      title: `Title of ${id}`,
      aim: 'Enjoy it.',
      minimumAgeMonths: 6,
      ...fields,
    });
    this.write(`lessons/${file}`, `---\n${frontMatter}---\n\n${body}`);
  }

  /** Writes a lesson and its video. */
  addLesson(file: string, id: string, fields: object = {}): void {
    this.writeLesson(file, id, fields);
    this.copy(SHORT_VIDEO_PATH, `videos/${id}.mp4`);
  }

  copy(sourcePath: string, file: string): void {
    copyFileSync(sourcePath, this.preparePath(file));
  }

  move(file: string, newFile: string): void {
    renameSync(path.join(this.path, file), this.preparePath(newFile));
  }

  /** Removes the whole directory when `file` is omitted. */
  remove(file = ''): void {
    rmSync(path.join(this.path, file), { recursive: true });
  }

  private preparePath(file: string): string {
    const filePath = path.join(this.path, file);
    mkdirSync(path.dirname(filePath), { recursive: true });
    return filePath;
  }
}
