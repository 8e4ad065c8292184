// Usage: tsx dev/sample-media/renderLessonVideos.ts [lessonId...]
// Renders the sample video of the named lessons, or of all lessons, into dev/sample-media/videos. Needs ffmpeg.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { readContent } from '../../scripts/content/readContent';
import type { SourceLesson } from '../../scripts/content/types';
import { planSlides, type Slide } from './lessonSlides';
import { CONTENT_DIRECTORY, SAMPLE_VIDEO_DIRECTORY } from './paths';
import { renderSlide } from './renderSlide';

const FRAME_RATE = 2;
const KEYFRAME_INTERVAL_SEC = 15;

function formatTimestamp(timeSec: number): string {
  return new Date(timeSec * 1000).toISOString().slice(11, 23).replace('.', ',');
}

function formatCaptions(slides: Slide[]): string {
  const formatCue = ({ startSec, durationSec, title, text }: Slide, index: number): string =>
    `${index + 1}\n${formatTimestamp(startSec)} --> ${formatTimestamp(startSec + durationSec)}\n${title}\n${text}\n`;
  return slides.map(formatCue).join('\n');
}

async function renderLessonVideo(lesson: SourceLesson, workDirectory: string): Promise<void> {
  const slides = planSlides(lesson);
  const playlistLines: string[] = [];
  for (const [index, slide] of slides.entries()) {
    await writeFile(path.join(workDirectory, `${index}.png`), await renderSlide(lesson, slide));
    playlistLines.push(`file ${index}.png`, `duration ${slide.durationSec}`);
  }
  // The concat demuxer applies an entry's duration only when another entry follows it.
  playlistLines.push(`file ${slides.length - 1}.png`);
  await writeFile(path.join(workDirectory, 'slides.txt'), playlistLines.join('\n'));
  await writeFile(path.join(workDirectory, 'captions.srt'), formatCaptions(slides));

  const durationSec = slides.reduce((totalSec, slide) => totalSec + slide.durationSec, 0);
  const ffmpegArguments = [
    ['-y', '-loglevel', 'error', '-f', 'concat', '-i', 'slides.txt', '-i', 'captions.srt'],
    ['-vf', `scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAME_RATE}`, '-t', String(durationSec)],
    ['-c:v', 'libx264', '-profile:v', 'high', '-crf', '34', '-bf', '0', '-threads', '1'],
    ['-g', String(FRAME_RATE * KEYFRAME_INTERVAL_SEC), '-sc_threshold', '0'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-c:s', 'mov_text', '-metadata:s:s:0', 'language=eng', '-disposition:s:0', '0'],
    ['-movflags', '+faststart', path.join(SAMPLE_VIDEO_DIRECTORY, `${lesson.id}.mp4`)],
  ];
  await promisify(execFile)('ffmpeg', ffmpegArguments.flat(), { cwd: workDirectory });
}

async function renderLessonVideos(lessonIds: string[]): Promise<void> {
  const { lessons } = await readContent(CONTENT_DIRECTORY);
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'lesson-videos-'));
  try {
    for (const lesson of lessons.filter(({ id }) => lessonIds.length === 0 || lessonIds.includes(id))) {
      await renderLessonVideo(lesson, workDirectory);
      console.log(`Rendered ${lesson.id}.mp4`);
    }
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}

void renderLessonVideos(process.argv.slice(2));
