import styled from 'styled-components/native';
import { NumericText } from '../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

const DENSE_FONT_SCALE = 1.1;

/** One line of text in a control that shares its row with others. */
export const CompactText = styled(NumericText).attrs({
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
})`
  flex-shrink: 1;
`;

/** CompactText for a row that has almost no spare width. */
export const DenseText = styled(CompactText).attrs({
  maxFontSizeMultiplier: DENSE_FONT_SCALE,
})``;
