import { artworkColors, lightColors } from '@/design-system/tokens/colors';

/** A4 landscape, in points. */
export const PAGE_WIDTH = 841.89;
export const PAGE_HEIGHT = 595.28;
export const CENTER_X = PAGE_WIDTH / 2;

/** The unprinted border, which also suits home printers and a picture frame's mount. */
export const MARGIN = 26;
export const WATERLINE_Y = 408;

/** A printed page has no dark theme. */
export const COLORS = { ...lightColors, ...artworkColors };
