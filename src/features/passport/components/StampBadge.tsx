import { Stamp as StampArtwork, type IconComponent } from '@/design-system';
import type { BeadKey } from '@domain/beads';
import type { Stamp } from '@domain/catalog';
import { getStampBeadKey } from '@domain/stamps';
import Award from 'lucide-react-native/icons/award';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';

const MAP_ICON_MIN_ADVENTURE_COUNT = 10;

/** Stamps without a bead borrow a bead's colour. */
function getArtwork(stamp: Stamp): { beadKey?: BeadKey; icon?: IconComponent } {
  switch (stamp.rule) {
    case 'beadEarned':
      return { beadKey: getStampBeadKey(stamp) };
    case 'testPassed':
      return { beadKey: 'under', icon: Award };
    case 'adventuresCount':
      if (stamp.threshold === 1) return { beadKey: 'turn', icon: Compass };
      return stamp.threshold < MAP_ICON_MIN_ADVENTURE_COUNT
        ? { beadKey: 'floatBack', icon: Sailboat }
        : { beadKey: 'legs', icon: MapIcon };
  }
}

interface StampBadgeProps {
  stamp: Stamp;
  isLocked?: boolean;
  size?: number;
}

/** Decorative: adjacent text names the stamp. */
export function StampBadge({ stamp, isLocked, size }: StampBadgeProps): ReactElement {
  return <StampArtwork {...getArtwork(stamp)} isLocked={isLocked} size={size} />;
}
