import { STEM_KINDS, type StemKind } from './stem';

export const LOGO_LEVELS: Record<StemKind, number> = {
  vocals: 0.42,
  drums: 0.78,
  bass: 1,
  guitar: 0.6,
  piano: 0.86,
  other: 0.36,
};

const BAR_WIDTH_RATIO = 0.115;

export interface LogoBar {
  kind: StemKind;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the logo's six bars within a square of the given size. */
export function calculateLogoBars(
  size: number,
  levels: Record<StemKind, number>,
): LogoBar[] {
  const width = size * BAR_WIDTH_RATIO;
  const step = (size - width) / (STEM_KINDS.length - 1);
  return STEM_KINDS.map((kind, index) => {
    const height = Math.max(size * levels[kind], width);
    return { kind, x: index * step, y: (size - height) / 2, width, height };
  });
}
