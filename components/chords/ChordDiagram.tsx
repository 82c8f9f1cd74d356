import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import type { ChordTiming } from '../../model/chords/timeline';
import type { Voicing } from '../../model/chords/voicing';
import { useAppSelector } from '../../store/hooks';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { Text } from '../../theme/primitives';
import { getDiagramColors } from './diagramColors';
import { GUITAR_ASPECT_RATIO, GuitarDiagram } from './GuitarDiagram';
import { PIANO_ASPECT_RATIO, PianoDiagram } from './PianoDiagram';

interface ChordDiagramProps {
  voicing: Voicing | null;
  height: number;
  /** Stretches a keyboard; a fretboard keeps its proportions. */
  width?: number;
  timing?: ChordTiming;
}

/** The diagram of a voicing, or "No diagram". Its parent carries the spoken fingering. */
export function ChordDiagram({
  voicing,
  height,
  width,
  timing = 'current',
}: ChordDiagramProps): ReactElement {
  const colors = getDiagramColors(useTheme(), timing);
  const isLeftHanded = useAppSelector(state => state.settings.leftHandedOn);
  const aspectRatio =
    voicing?.instrument === 'piano' ? PIANO_ASPECT_RATIO : GUITAR_ASPECT_RATIO;
  const size = { width: width ?? Math.round(height * aspectRatio), height };
  if (voicing === null) {
    return (
      <Placeholder style={size}>
        <Text
          $variant="caption"
          $color="textSecondary"
          $centered
          allowFontScaling={false}
        >
          No diagram
        </Text>
      </Placeholder>
    );
  }
  return (
    <Frame aria-hidden style={size}>
      {voicing.instrument === 'guitar' ? (
        <GuitarDiagram
          voicing={voicing}
          colors={colors}
          isLeftHanded={isLeftHanded}
        />
      ) : (
        <PianoDiagram
          voicing={voicing}
          colors={colors}
          aspectRatio={size.width / height}
        />
      )}
    </Frame>
  );
}

const Frame = styled.View`
  max-width: 100%;
`;

const Placeholder = styled(Frame)`
  justify-content: center;
  border: 1px dashed ${({ theme }) => theme.colors.inactive};
  border-radius: ${CONTROL_RADIUS}px;
`;
