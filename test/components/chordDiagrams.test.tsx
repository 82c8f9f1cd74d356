import { render, screen } from '@testing-library/react-native';
import { Rect, Text } from 'react-native-svg';
import { getDiagramColors } from '../../components/chords/diagramColors';
import { GuitarDiagram } from '../../components/chords/GuitarDiagram';
import { PianoDiagram } from '../../components/chords/PianoDiagram';
import { parseChord } from '../../model/chords/chord';
import { createGuitarVoicings } from '../../model/chords/guitarVoicings';
import { createPianoVoicings } from '../../model/chords/pianoVoicings';
import { darkTheme } from '../../theme/themes';

const colors = getDiagramColors(darkTheme, 'current');

function getLabelsFromLeft() {
  return screen
    .UNSAFE_getAllByType(Text)
    .sort((a, b) => a.props.x - b.props.x)
    .map(text => text.props.children);
}

function renderGuitarDiagram(symbol: string, isLeftHanded = false) {
  const [voicing] = createGuitarVoicings(parseChord(symbol)!);
  render(
    <GuitarDiagram
      voicing={voicing}
      colors={colors}
      isLeftHanded={isLeftHanded}
    />,
  );
}

describe('GuitarDiagram', () => {
  it('numbers the fingers with the low strings on the left', () => {
    renderGuitarDiagram('C');

    expect(getLabelsFromLeft()).toEqual([3, 2, 1]);
  });

  it('mirrors the strings for a left-handed player', () => {
    renderGuitarDiagram('C', true);

    expect(getLabelsFromLeft()).toEqual([1, 2, 3]);
  });

  it('prints the base fret of a shape high on the neck', () => {
    renderGuitarDiagram('Ebm9');

    expect(getLabelsFromLeft()[0]).toBe(11);
  });
});

describe('PianoDiagram', () => {
  it('lights and names the keys of the voicing', () => {
    const [voicing] = createPianoVoicings(parseChord('C/E')!);

    render(<PianoDiagram voicing={voicing} colors={colors} aspectRatio={2} />);

    const litKeys = screen
      .UNSAFE_getAllByType(Rect)
      .filter(key => key.props.fill === colors.mark);
    expect(litKeys).toHaveLength(3);
    expect(getLabelsFromLeft()).toEqual(['E', 'G', 'C']);
  });
});
