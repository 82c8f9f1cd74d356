import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../theme/primitives';

export function ChordsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Chords" />
    </Screen>
  );
}
