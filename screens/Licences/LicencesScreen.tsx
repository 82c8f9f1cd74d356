import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../theme/primitives';

export function LicencesScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Licences" />
    </Screen>
  );
}
