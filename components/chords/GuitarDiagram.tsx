import type { ReactElement } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import {
  DIAGRAM_FRET_COUNT,
  getFingerPositions,
} from '../../model/chords/fingering';
import {
  type GuitarVoicing,
  MUTED_FRET,
  STRING_COUNT,
} from '../../model/chords/voicing';
import type { DiagramColors } from './diagramColors';
import { SVG_FONT } from './SymbolGlyphs';

const WIDTH = 112;
const HEIGHT = 96;
export const GUITAR_ASPECT_RATIO = WIDTH / HEIGHT;

const STRING_GAP = 16;
const FRET_GAP = 20;
const LEFT = 24;
const TOP = 15;
const GRID_WIDTH = (STRING_COUNT - 1) * STRING_GAP;
const DOT_RADIUS = 7.4;
/** Distance from the centre of a digit to its baseline. */
const BASELINE_OFFSET = 3.9;

function getStringX(stringIndex: number): number {
  return LEFT + stringIndex * STRING_GAP;
}

const GRID_PATH = [
  ...Array.from(
    { length: STRING_COUNT },
    (_, index) =>
      `M${getStringX(index)} ${TOP}v${DIAGRAM_FRET_COUNT * FRET_GAP}`,
  ),
  ...Array.from(
    { length: DIAGRAM_FRET_COUNT + 1 },
    (_, index) => `M${LEFT} ${TOP + index * FRET_GAP}h${GRID_WIDTH}`,
  ),
].join('');

/** Returns a circle above each open string and a cross above each muted one. */
function createStringMarksPath(frets: number[]): string {
  return frets
    .map((fret, stringIndex) => {
      const left = getStringX(stringIndex) - 3;
      if (fret === MUTED_FRET) {
        return `M${left} 2.5l6 6m0-6l-6 6`;
      }
      return fret === 0 ? `M${left} 5.5a3 3 0 0 0 6 0a3 3 0 0 0-6 0` : '';
    })
    .join('');
}

interface GuitarDiagramProps {
  voicing: GuitarVoicing;
  colors: DiagramColors;
  isLeftHanded: boolean;
}

/** A fretboard that fills its parent. */
export function GuitarDiagram({
  voicing: { frets, fingers, baseFret },
  colors,
  isLeftHanded,
}: GuitarDiagramProps): ReactElement {
  const shape = isLeftHanded
    ? { frets: [...frets].reverse(), fingers: [...fingers].reverse() }
    : { frets, fingers };
  const getFretY = (fret: number): number =>
    TOP + (fret - baseFret + 0.5) * FRET_GAP;
  return (
    <Svg
      testID="guitar-diagram"
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Path
        d={GRID_PATH}
        stroke={colors.grid}
        strokeWidth={0.7}
        strokeLinecap="square"
      />
      <Path
        d={createStringMarksPath(shape.frets)}
        fill="none"
        stroke={colors.annotation}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
      <G {...SVG_FONT} fontSize={10.8} textAnchor="middle">
        {baseFret === 1 ? (
          <Rect
            x={LEFT - 0.5}
            y={TOP - 3}
            width={GRID_WIDTH + 1}
            height={3.5}
            fill={colors.nut}
          />
        ) : (
          <Text
            x={(LEFT - DOT_RADIUS) / 2}
            y={getFretY(baseFret) + BASELINE_OFFSET}
            fill={colors.nut}
          >
            {baseFret}
          </Text>
        )}
        {getFingerPositions(shape).map(position => {
          const firstX = getStringX(position.firstStringIndex);
          const lastX = getStringX(position.lastStringIndex);
          const y = getFretY(position.fret);
          return (
            <G key={position.finger}>
              <Rect
                x={firstX - DOT_RADIUS}
                y={y - DOT_RADIUS}
                width={lastX - firstX + 2 * DOT_RADIUS}
                height={2 * DOT_RADIUS}
                rx={DOT_RADIUS}
                fill={colors.mark}
              />
              <Text
                x={(firstX + lastX) / 2}
                y={y + BASELINE_OFFSET}
                fill={colors.onMark}
              >
                {position.finger}
              </Text>
            </G>
          );
        })}
      </G>
    </Svg>
  );
}
