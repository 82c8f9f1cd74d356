import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ChordSymbol } from '../../../components/chords/ChordSymbol';
import { Icon } from '../../../components/Icon';
import type { ChartChord } from '../../../model/chords/chart';
import { formatChordNotes } from '../../../model/chords/pianoVoicings';
import { formatAccidentals, formatTime } from '../../../model/format';
import { Fill, NumericText, Row } from '../../../theme/primitives';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { LoopBadge } from '../LoopBadge';

interface ChordLabelsProps {
  chord: ChartChord;
  isLoopStart: boolean;
  isLoopEnd: boolean;
  fontSize: number;
  isDimmed: boolean;
  /** Puts the time and notes beside the symbol instead of above and below it. */
  isInline: boolean;
}

/** The text of a timeline row: time, symbol, and the notes or, with a capo, the sounding chord. */
export function ChordLabels({
  chord,
  isLoopStart,
  isLoopEnd,
  fontSize,
  isDimmed,
  isInline,
}: ChordLabelsProps): ReactElement {
  const time = (
    <Row $gap={6}>
      <Detail>{formatTime(chord.startMs)}</Detail>
      {isLoopStart && <LoopBadge letter="A" />}
      {isLoopEnd && <LoopBadge letter="B" />}
      {chord.isCorrected && (
        <Icon name="pencil" size={14} color="textSecondary" />
      )}
    </Row>
  );
  const symbol = (
    <ChordSymbol
      symbol={chord.symbol}
      fontSize={fontSize}
      color={isDimmed ? 'textSecondary' : 'textPrimary'}
    />
  );
  const notes = (
    <Detail>
      {chord.symbol === chord.soundingSymbol
        ? formatChordNotes(chord.symbol)
        : `Sounds as ${formatAccidentals(chord.soundingSymbol)}`}
    </Detail>
  );
  return isInline ? (
    <InlineLabels $gap={12}>
      {symbol}
      <InlineDetails>
        {time}
        {notes}
      </InlineDetails>
    </InlineLabels>
  ) : (
    <Fill $gap={1}>
      {time}
      {symbol}
      {notes}
    </Fill>
  );
}

const Detail = styled(NumericText).attrs({
  $variant: 'detail',
  $color: 'textSecondary',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
})``;

const InlineLabels = styled(Row)`
  flex: 1;
  align-self: stretch;
  justify-content: space-between;
  padding-right: 22px;
`;

const InlineDetails = styled.View`
  align-items: flex-end;
`;
