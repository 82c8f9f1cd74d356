import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/Button';
import { RowLabel } from '../../../components/RowLabel';
import { Sheet } from '../../../components/Sheet';
import type { Chart, ChartChord } from '../../../model/chords/chart';
import { transposeSymbol } from '../../../model/chords/chord';
import { describeChord } from '../../../model/chords/speech';
import {
  formatAccidentals,
  formatTime,
  joinDetails,
} from '../../../model/format';
import type { Song } from '../../../model/song';
import { correctionsUndone } from '../../../store/chordOptionsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { Fill, Row } from '../../../theme/primitives';
import { CorrectionSheet } from './CorrectionSheet';
import { VoicingPicker } from './VoicingPicker';

interface ChordSheetProps {
  song: Song;
  chart: Chart;
  chord: ChartChord;
  onLoopPress: () => void;
  onClose: () => void;
}

/** One chord of the timeline: its other voicings, its correction and a loop that starts on it. */
export function ChordSheet({
  song,
  chart,
  chord,
  onLoopPress,
  onClose,
}: ChordSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { symbol, detections } = chord;
  const detectedSymbols = new Set(
    detections.map(detection =>
      formatAccidentals(transposeSymbol(detection.symbol, -chart.capoFret)),
    ),
  );
  if (isCorrecting) {
    return (
      <CorrectionSheet
        song={song}
        chart={chart}
        chord={chord}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={formatAccidentals(symbol)}
      subtitle={joinDetails([describeChord(symbol), formatTime(chord.startMs)])}
      accessory={<Button variant="text" label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <VoicingPicker songId={song.id} selectedVoicing={chord.voicing} />
      {chord.isCorrected && (
        <Row $gap={12}>
          <RowLabel
            label="Corrected by you"
            description={`Detected as ${[...detectedSymbols].join(', ')}`}
          />
          <Button
            variant="text"
            icon="undo"
            label="Undo"
            aria-label="Undo correction"
            onPress={() => {
              dispatch(correctionsUndone({ songId: song.id, detections }));
              onClose();
            }}
          />
        </Row>
      )}
      <Row $gap={8}>
        <Fill>
          <Button
            isCompact
            variant="secondary"
            label="Correct chord"
            onPress={() => setIsCorrecting(true)}
          />
        </Fill>
        <Fill>
          <Button
            isCompact
            variant="secondary"
            label="Loop from here"
            onPress={onLoopPress}
          />
        </Fill>
      </Row>
    </Sheet>
  );
}
