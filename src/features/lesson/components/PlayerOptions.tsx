import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ActionSheet, Chip } from '@/design-system';
import type { PlaybackController } from '../playback/PlaybackController';

const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5];
const SKIP_BACK_SEC = 10;

export function PlayerOptions({ controller }: { controller: PlaybackController }): ReactElement {
  const { t } = useTranslation();
  const currentRate = useStore(controller.state, (state) => state.rate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
      <ActionSheet
        isVisible={isSheetOpen}
        title={t('lesson.player.speedTitle')}
        onClose={() => setIsSheetOpen(false)}
        actions={PLAYBACK_RATES.map((rate) => ({
          label: t(rate === PLAYBACK_RATES[0] ? 'lesson.player.slowestRate' : 'lesson.player.rate', { rate }),
          icon: rate === currentRate ? Check : Gauge,
          onPress: () => controller.setRate(rate),
        }))}
      />
    </>
  );
}
