import type { EventType } from '@domain/agenda';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import Radio from 'lucide-react-native/icons/radio';
import { illustrations, lessonCovers, type ColorName, type IconComponent, type Tone } from '@/design-system';

interface EventAppearance {
  icon: IconComponent;
  tone: Tone;
  /** The colour of the dot in the calendar. */
  markColor: ColorName;
  illustration: number;
}

export const EVENT_APPEARANCES: Record<EventType, EventAppearance> = {
  live: { icon: Radio, tone: 'warning', markColor: 'accent', illustration: illustrations.pool },
  call: { icon: Phone, tone: 'primary', markColor: 'primary', illustration: illustrations.bath },
  challenge: { icon: Flag, tone: 'success', markColor: 'success', illustration: lessonCovers.glide },
};
