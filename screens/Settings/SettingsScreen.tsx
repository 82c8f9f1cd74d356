import type { ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../theme/primitives';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
