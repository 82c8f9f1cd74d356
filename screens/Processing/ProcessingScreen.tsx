import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../theme/primitives';

export function ProcessingScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Processing" />
    </Screen>
  );
}
