import styled from 'styled-components/native';
import { NumericText } from '../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

/** One line of text in a control that shares its row with others. */
export const CompactText = styled(NumericText).attrs({
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
})`
  flex-shrink: 1;
`;
