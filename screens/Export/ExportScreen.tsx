import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../theme/primitives';

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Export" />
    </Screen>
  );
}
