import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { ChordDiagram } from '../../../components/chords/ChordDiagram';
import { ChordSymbol } from '../../../components/chords/ChordSymbol';
import { Sheet } from '../../../components/Sheet';
import { ToggleRow } from '../../../components/ToggleRow';
import type { Chart, ChartChord } from '../../../model/chords/chart';
import {
  type Chord,
  formatChord,
  parseChord,
  transposeSymbol,
} from '../../../model/chords/chord';
import { findVoicings } from '../../../model/chords/findVoicings';
import { formatChordNotes } from '../../../model/chords/pianoVoicings';
import { describeChord, describeVoicing } from '../../../model/chords/speech';
import { formatAccidentals, formatTime } from '../../../model/format';
import type { Song } from '../../../model/song';
import { chordsCorrected } from '../../../store/chordOptionsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { Fill, Row, Text } from '../../../theme/primitives';
import { ChordEditor } from './ChordEditor';

const DEFAULT_DRAFT: Chord = { root: 'C', suffix: '', bass: 'C' };

interface CorrectionSheetProps {
  song: Song;
  chart: Chart;
  chord: ChartChord;
  onClose: () => void;
}

/** With a capo the user edits the shape, and the correction is stored at sounding pitch. */
export function CorrectionSheet({
  song,
  chart: { chords, instrument, capoFret },
  chord,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(parseChord(chord.symbol) ?? DEFAULT_DRAFT);
  const [isAppliedToAll, setIsAppliedToAll] = useState(false);
  const draftSymbol = formatChord(draft);
  const voicing = findVoicings(draftSymbol, instrument, capoFret)[0] ?? null;
  const occurrences = chords.filter(({ symbol }) => symbol === chord.symbol);
  const name = formatAccidentals(chord.symbol);

  function saveCorrection(): void {
    const targets = isAppliedToAll ? occurrences : [chord];
    dispatch(
      chordsCorrected({
        songId: song.id,
        detections: targets.flatMap(target => target.detections),
        symbol: transposeSymbol(draftSymbol, capoFret, song.key),
      }),
    );
    onClose();
  }

  return (
    <Sheet
      title="Correct chord"
      subtitle={`${name} at ${formatTime(chord.startMs)}`}
      accessory={
        <Button
          isCompact
          label="Save"
          disabled={draftSymbol === chord.symbol}
          onPress={saveCorrection}
        />
      }
      onClose={onClose}
    >
      <Preview
        accessible
        role="img"
        aria-label={`${describeChord(draftSymbol)}. ${describeVoicing(
          voicing,
        )}`}
        $gap={8}
      >
        <Fill>
          <ChordSymbol symbol={draftSymbol} fontSize={38} />
          <Text $variant="detail" $color="textSecondary">
            {formatChordNotes(draftSymbol)}
          </Text>
        </Fill>
        <ChordDiagram
          voicing={voicing}
          height={instrument === 'guitar' ? 80 : 68}
        />
      </Preview>
      <ChordEditor
        chord={draft}
        songKey={capoFret === 0 ? song.key : null}
        onChange={setDraft}
      />
      {occurrences.length > 1 && (
        <ToggleRow
          label={`Change every ${name}`}
          description={`${occurrences.length} in this song`}
          isOn={isAppliedToAll}
          onChange={setIsAppliedToAll}
        />
      )}
    </Sheet>
  );
}

const Preview = styled(Row)`
  min-height: 96px;
  padding: 8px 16px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;
