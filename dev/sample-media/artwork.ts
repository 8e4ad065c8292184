import type { LessonIllustration } from '@domain/catalog';
import path from 'node:path';

const ARTWORK_DIRECTORY = path.resolve(__dirname, '../../assets/artwork');
const STAGE_ILLUSTRATIONS: LessonIllustration[] = ['bath', 'pool', 'sea'];

export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getArtworkPath(name: string): string {
  return path.join(ARTWORK_DIRECTORY, `${name}.svg`);
}

export function getCoverArtworkPath(illustration: LessonIllustration): string {
  const prefix = STAGE_ILLUSTRATIONS.includes(illustration) ? 'stage' : 'lesson-cover';
  return getArtworkPath(`${prefix}-${toKebabCase(illustration)}`);
}
