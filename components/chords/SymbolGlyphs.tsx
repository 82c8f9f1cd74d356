import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { layOutSymbol } from '../../model/chords/symbolLayout';
import { FONTS } from '../../theme/typography';

/** On iOS, react-native-svg selects the face by fontWeight, whatever the font's name says. */
export const SVG_FONT = { fontFamily: FONTS.bold, fontWeight: 'bold' };

/** Inter has no accidentals, so they are drawn: 100 units per em, with the baseline at 0. */
const ACCIDENTAL_PATHS: Record<string, string> = {
  '♭': 'M5-88h9v36c4-4 8-5 12-5 8 0 13 6 13 14C39-28 23-18 5-10zM14-24c9-5 14-11 14-18 0-4-2-6-5-6s-7 2-9 6z',
  '♯': 'M12-82h8v16l10-3v-17h8v15l7-2v12l-7 2v16l7-2v12l-7 2v18h-8v-16l-10 3v17h-8v-15l-7 2v-12l7-2v-16l-7 2v-12l7-2zM20-54v16l10-3v-16z',
};

interface SymbolGlyphsProps {
  symbol: string;
  centreX: number;
  baselineY: number;
  fontSize: number;
  fill: string;
}

/** A chord symbol or note name inside an Svg. */
export function SymbolGlyphs({
  symbol,
  centreX,
  baselineY,
  fontSize,
  fill,
}: SymbolGlyphsProps): ReactElement {
  const { runs, width } = layOutSymbol(symbol);
  return (
    <G fill={fill}>
      {runs.map(run => {
        const x = centreX + (run.x - width / 2) * fontSize;
        const runSize = run.scale * fontSize;
        return run.text in ACCIDENTAL_PATHS ? (
          <Path
            key={run.x}
            d={ACCIDENTAL_PATHS[run.text]}
            fillRule="evenodd"
            transform={`translate(${x} ${baselineY}) scale(${runSize / 100})`}
          />
        ) : (
          <Text
            key={run.x}
            x={x}
            y={baselineY}
            {...SVG_FONT}
            fontSize={runSize}
          >
            {run.text}
          </Text>
        );
      })}
    </G>
  );
}
