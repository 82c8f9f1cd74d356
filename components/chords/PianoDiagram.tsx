import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { layOutKeyboard } from '../../model/chords/keyboard';
import type { PianoVoicing } from '../../model/chords/voicing';
import type { DiagramColors } from './diagramColors';
import { SymbolGlyphs } from './SymbolGlyphs';

const HEIGHT = 76;
export const PIANO_ASPECT_RATIO = 2.34;

const MARGIN = 1;
/** Black keys are too narrow for a name, so they get a dot and their name above this line. */
const KEY_TOP = 14;
const WHITE_KEY_HEIGHT = HEIGHT - KEY_TOP - MARGIN;
const BLACK_KEY_SCALE = 0.62;
const MAX_FONT_SIZE = 12.5;

interface PianoDiagramProps {
  voicing: PianoVoicing;
  colors: DiagramColors;
  aspectRatio: number;
}

/** A keyboard that fills its parent, with the pressed keys lit and named. */
export function PianoDiagram({
  voicing,
  colors,
  aspectRatio,
}: PianoDiagramProps): ReactElement {
  const keys = layOutKeyboard(voicing.notes);
  const whiteKeys = keys.filter(key => !key.isBlack);
  const blackKeys = keys.filter(key => key.isBlack);
  const width = HEIGHT * aspectRatio;
  const keyWidth = (width - 2 * MARGIN) / whiteKeys.length;
  return (
    <Svg
      testID="piano-diagram"
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${HEIGHT}`}
    >
      {[...whiteKeys, ...blackKeys].map(key => {
        const scale = key.isBlack ? BLACK_KEY_SCALE : 1;
        const keyColor = key.isBlack ? colors.blackKey : colors.whiteKey;
        return (
          <Rect
            key={key.midiNumber}
            x={MARGIN + (key.centre - scale / 2) * keyWidth}
            y={KEY_TOP}
            width={scale * keyWidth}
            height={scale * WHITE_KEY_HEIGHT}
            rx={2}
            fill={key.name ? colors.mark : keyColor}
            stroke={key.isBlack ? colors.blackKey : colors.keyOutline}
          />
        );
      })}
      {blackKeys
        .filter(key => key.name !== null)
        .map(key => (
          <Circle
            key={key.midiNumber}
            cx={MARGIN + key.centre * keyWidth}
            cy={KEY_TOP + WHITE_KEY_HEIGHT / 2}
            r={0.15 * keyWidth}
            fill={colors.onMark}
          />
        ))}
      {keys.map(
        ({ midiNumber, isBlack, centre, name }) =>
          name && (
            <SymbolGlyphs
              key={midiNumber}
              symbol={name}
              centreX={MARGIN + centre * keyWidth}
              baselineY={isBlack ? KEY_TOP - 3 : HEIGHT - 7}
              fontSize={Math.min(0.7 * keyWidth, MAX_FONT_SIZE)}
              fill={isBlack ? colors.mark : colors.onMark}
            />
          ),
      )}
    </Svg>
  );
}
