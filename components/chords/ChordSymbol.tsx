import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { layOutSymbol } from '../../model/chords/symbolLayout';
import type { ColorName } from '../../theme/themes';
import { SymbolGlyphs } from './SymbolGlyphs';

const HEIGHT_EM = 1.1;
const BASELINE_EM = 0.91;

interface ChordSymbolProps {
  symbol: string;
  fontSize: number;
  color?: ColorName;
}

/** A chord symbol that shrinks to the available width. Its parent carries the spoken name. */
export function ChordSymbol({
  symbol,
  fontSize,
  color = 'textPrimary',
}: ChordSymbolProps): ReactElement {
  const { colors } = useTheme();
  const width = Math.ceil(layOutSymbol(symbol).width * fontSize);
  const height = Math.round(HEIGHT_EM * fontSize);
  return (
    <Frame aria-hidden style={{ width, height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <SymbolGlyphs
          symbol={symbol}
          centreX={width / 2}
          baselineY={BASELINE_EM * fontSize}
          fontSize={fontSize}
          fill={colors[color]}
        />
      </Svg>
    </Frame>
  );
}

const Frame = styled.View`
  flex-shrink: 1;
  max-width: 100%;
`;
