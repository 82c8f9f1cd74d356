import { type ReactElement, useMemo } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { RowLabel } from '../../../components/RowLabel';
import {
  calculateChordShares,
  MAX_CAPO_FRET,
  suggestCapoFret,
} from '../../../model/chords/capo';
import type { Chart } from '../../../model/chords/chart';
import { transposeSymbol } from '../../../model/chords/chord';
import { formatAccidentals } from '../../../model/format';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { Column, Row } from '../../../theme/primitives';
import { ChoiceGrid } from './ChoiceGrid';

const PREVIEW_CHORD_COUNT = 4;

const FRET_CHOICES = Array.from({ length: MAX_CAPO_FRET + 1 }, (_, fret) => ({
  value: fret,
  label: fret === 0 ? 'None' : String(fret),
  spokenLabel: fret === 0 ? 'No capo' : `Fret ${fret}`,
}));

interface CapoControlProps {
  chart: Chart;
  onChange: (capoFret: number) => void;
}

export function CapoControl({
  chart: { chords, capoFret },
  onChange,
}: CapoControlProps): ReactElement {
  const shares = useMemo(() => calculateChordShares(chords), [chords]);
  const suggestedFret = useMemo(() => suggestCapoFret(shares), [shares]);
  const suggestedShapes = shares
    .slice(0, PREVIEW_CHORD_COUNT)
    .map(({ soundingSymbol }) =>
      transposeSymbol(soundingSymbol, -suggestedFret),
    )
    .map(formatAccidentals);
  const isSuggestionApplied = capoFret === suggestedFret;
  return (
    <Column $gap={12}>
      <ChoiceGrid
        label="Capo"
        choices={FRET_CHOICES}
        columnCount={5}
        value={capoFret}
        onChange={onChange}
      />
      <Suggestion $gap={12}>
        <Icon
          name={isSuggestionApplied ? 'check' : 'lightbulb-on-outline'}
          color="accent"
        />
        <RowLabel
          label={
            suggestedFret === 0
              ? 'Easiest without a capo'
              : `Easiest with capo ${suggestedFret}`
          }
          description={`Play ${suggestedShapes.join(', ')}`}
        />
        {!isSuggestionApplied && (
          <Button
            variant="text"
            label="Use"
            aria-label="Use the suggestion"
            onPress={() => onChange(suggestedFret)}
          />
        )}
      </Suggestion>
    </Column>
  );
}

const Suggestion = styled(Row)`
  min-height: 60px;
  padding: 8px 12px;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;
