import Gauge from 'lucide-react-native/icons/gauge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip, RadioCard, Sheet, Stack } from '@/design-system';
import type { PlaybackController } from '../playback/PlaybackController';

const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5];
const SKIP_BACK_SEC = 10;

export function PlayerOptions({ controller }: { controller: PlaybackController }): ReactElement {
  const { t } = useTranslation();
  const currentRate = useStore(controller.state, (state) => state.rate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRate(rate: number): void {
    controller.setRate(rate);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        icon={RotateCcw}
        label={t('lesson.player.seconds', { seconds: SKIP_BACK_SEC })}
        aria-label={t('lesson.player.skipBack', { seconds: SKIP_BACK_SEC })}
        onPress={() => controller.seekBy(-SKIP_BACK_SEC)}
      />
      <Chip
        icon={Gauge}
        label={t('lesson.player.rate', { rate: currentRate })}
        aria-label={t('lesson.player.speed', { rate: currentRate })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isVisible={isSheetOpen}
        title={t('lesson.player.speedTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Stack role="radiogroup" aria-label={t('lesson.player.speedTitle')} gap="sm">
          {PLAYBACK_RATES.map((rate) => (
            <RadioCard
              key={rate}
              title={t(rate === PLAYBACK_RATES[0] ? 'lesson.player.slowestRate' : 'lesson.player.rate', {
                rate,
              })}
              isSelected={rate === currentRate}
              onPress={() => selectRate(rate)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
