import type { ReactElement } from 'react';
import { type Chord, replaceRoot } from '../../../model/chords/chord';
import {
  constrainBass,
  listBassNotes,
  listRootNotes,
} from '../../../model/chords/editing';
import { CHORD_QUALITIES } from '../../../model/chords/qualities';
import { describeNote } from '../../../model/chords/speech';
import { formatAccidentals } from '../../../model/format';
import { Column } from '../../../theme/primitives';
import { type Choice, ChoiceGrid } from './ChoiceGrid';

const TRIAD_LABELS: Record<string, string> = { '': 'major', m: 'minor' };

const QUALITY_CHOICES = CHORD_QUALITIES.map(({ suffix, spokenName }) => ({
  value: suffix,
  label: TRIAD_LABELS[suffix] ?? formatAccidentals(suffix),
  spokenLabel: spokenName,
}));

function createNoteChoice(note: string): Choice<string> {
  return {
    value: note,
    label: formatAccidentals(note),
    spokenLabel: describeNote(note),
  };
}

interface ChordEditorProps {
  chord: Chord;
  songKey: string | null;
  onChange: (chord: Chord) => void;
}

export function ChordEditor({
  chord,
  songKey,
  onChange,
}: ChordEditorProps): ReactElement {
  return (
    <Column $gap={14}>
      <ChoiceGrid
        label="Root"
        choices={listRootNotes(chord, songKey).map(createNoteChoice)}
        columnCount={6}
        value={chord.root}
        onChange={root => onChange(constrainBass(replaceRoot(chord, root)))}
      />
      <ChoiceGrid
        label="Type"
        choices={QUALITY_CHOICES}
        columnCount={5}
        value={chord.suffix}
        onChange={suffix => onChange(constrainBass({ ...chord, suffix }))}
      />
      <ChoiceGrid
        label="Bass note"
        choices={listBassNotes(chord).map(note => ({
          ...createNoteChoice(note),
          spokenLabel: `Over ${describeNote(note)}`,
        }))}
        columnCount={6}
        value={chord.bass}
        onChange={bass => onChange({ ...chord, bass })}
      />
    </Column>
  );
}
