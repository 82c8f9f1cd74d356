import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ChordDiagram } from '../../../components/chords/ChordDiagram';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { findVoicings } from '../../../model/chords/findVoicings';
import { getFretRange } from '../../../model/chords/fingering';
import { describeVoicing } from '../../../model/chords/speech';
import { getVoicingId, type Voicing } from '../../../model/chords/voicing';
import { formatAccidentals } from '../../../model/format';
import {
  voicingChosen,
  selectChordOptions,
} from '../../../store/chordOptionsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { Row, Text } from '../../../theme/primitives';

const INVERSION_NAMES = [
  'As written',
  '1st inversion',
  '2nd inversion',
  '3rd inversion',
];

function getVoicingName(voicing: Voicing, index: number): string {
  if (voicing.instrument === 'piano') {
    return INVERSION_NAMES[index];
  }
  const [lowestFret] = getFretRange(voicing);
  const isOpen = voicing.baseFret === 1 && voicing.frets.includes(0);
  return isOpen ? 'Open' : `Fret ${lowestFret}`;
}

interface VoicingPickerProps {
  songId: string;
  selectedVoicing: Voicing | null;
}

export function VoicingPicker({
  songId,
  selectedVoicing,
}: VoicingPickerProps): ReactElement {
  const dispatch = useAppDispatch();
  const capoFret = useAppSelector(
    state => selectChordOptions(state, songId).capoFret,
  );
  if (selectedVoicing === null) {
    return (
      <Text $color="textSecondary">
        There is no diagram for this chord. You can correct it to one that has.
      </Text>
    );
  }
  const { symbol, instrument } = selectedVoicing;
  const voicings = findVoicings(symbol, instrument, capoFret);
  const hint = `Your choice is used for every ${formatAccidentals(
    symbol,
  )} in this song.`;
  return (
    <Section label="Position" hint={voicings.length > 1 ? hint : undefined}>
      <Grid role="radiogroup" aria-label="Position" $gap={8}>
        {voicings.map((voicing, index) => {
          const isSelected = voicing === selectedVoicing;
          const name = getVoicingName(voicing, index);
          return (
            <Option
              key={getVoicingId(voicing)}
              role="radio"
              aria-label={`${name}. ${describeVoicing(voicing)}`}
              aria-checked={isSelected}
              $isSelected={isSelected}
              onPress={() => dispatch(voicingChosen({ songId, voicing }))}
            >
              <ChordDiagram
                voicing={voicing}
                height={instrument === 'guitar' ? 96 : 66}
                timing={isSelected ? 'current' : 'upcoming'}
              />
              <Row $gap={4}>
                {isSelected && <Icon name="check" size={16} color="accent" />}
                <Text
                  $variant="label"
                  $color={isSelected ? 'accent' : 'textSecondary'}
                >
                  {name}
                </Text>
              </Row>
            </Option>
          );
        })}
      </Grid>
    </Section>
  );
}

const Grid = styled(Row)`
  flex-wrap: wrap;
`;

const Option = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  align-items: center;
  gap: 6px;
  width: 40%;
  padding: 10px 8px 8px;
  border: 2px solid
    ${({ theme, $isSelected }) =>
      theme.colors[$isSelected ? 'accent' : 'surfaceRaised']};
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme, $isSelected }) =>
    theme.colors[$isSelected ? 'accentSurface' : 'surface']};
`;
