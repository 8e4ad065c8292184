import type { LessonIllustration } from '@domain/catalog';
import childAvatar from '../../assets/illustrations/child-avatar.webp';
import emptyState from '../../assets/illustrations/empty-state.webp';
import homeIllustration from '../../assets/illustrations/home-illustration.webp';
import lessonCoverBackstroke from '../../assets/illustrations/lesson-cover-backstroke.webp';
import lessonCoverBreaststroke from '../../assets/illustrations/lesson-cover-breaststroke.webp';
import lessonCoverComfort from '../../assets/illustrations/lesson-cover-comfort.webp';
import lessonCoverCrawl from '../../assets/illustrations/lesson-cover-crawl.webp';
import lessonCoverFace from '../../assets/illustrations/lesson-cover-face.webp';
import lessonCoverFloatBack from '../../assets/illustrations/lesson-cover-float-back.webp';
import lessonCoverFloatBelly from '../../assets/illustrations/lesson-cover-float-belly.webp';
import lessonCoverGlide from '../../assets/illustrations/lesson-cover-glide.webp';
import lessonCoverLegs from '../../assets/illustrations/lesson-cover-legs.webp';
import lessonCoverSafety from '../../assets/illustrations/lesson-cover-safety.webp';
import lessonCoverSurface from '../../assets/illustrations/lesson-cover-surface.webp';
import lessonCoverTreading from '../../assets/illustrations/lesson-cover-treading.webp';
import lessonCoverTurn from '../../assets/illustrations/lesson-cover-turn.webp';
import lessonCoverUnder from '../../assets/illustrations/lesson-cover-under.webp';
import lessonCoverWarmth from '../../assets/illustrations/lesson-cover-warmth.webp';
import logoMark from '../../assets/illustrations/logo-mark.webp';
import signInIllustration from '../../assets/illustrations/sign-in-illustration.webp';
import stageBath from '../../assets/illustrations/stage-bath.webp';
import stagePool from '../../assets/illustrations/stage-pool.webp';
import stageSea from '../../assets/illustrations/stage-sea.webp';

export const illustrations = {
  childAvatar,
  emptyState,
  home: homeIllustration,
  logoMark,
  signIn: signInIllustration,
  bath: stageBath,
  pool: stagePool,
  sea: stageSea,
};

export const lessonCovers: Record<LessonIllustration, number> = {
  face: lessonCoverFace,
  under: lessonCoverUnder,
  surface: lessonCoverSurface,
  floatBelly: lessonCoverFloatBelly,
  floatBack: lessonCoverFloatBack,
  turn: lessonCoverTurn,
  legs: lessonCoverLegs,
  glide: lessonCoverGlide,
  bath: stageBath,
  pool: stagePool,
  sea: stageSea,
  safety: lessonCoverSafety,
  warmth: lessonCoverWarmth,
  comfort: lessonCoverComfort,
  crawl: lessonCoverCrawl,
  backstroke: lessonCoverBackstroke,
  breaststroke: lessonCoverBreaststroke,
  treading: lessonCoverTreading,
};
