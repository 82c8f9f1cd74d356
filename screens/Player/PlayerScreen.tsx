import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../theme/primitives';
import type { ScreenProps } from '../routes';

export function PlayerScreen({
  navigation,
  route,
}: ScreenProps<'Player'>): ReactElement {
  return (
    <Screen>
      <Header
        title="Player"
        action={
          <IconButton
            icon="export-variant"
            aria-label="Export"
            onPress={() => navigation.navigate('Export', route.params)}
          />
        }
      />
      <Button
        variant="text"
        label="Chords"
        onPress={() => navigation.navigate('Chords', route.params)}
      />
    </Screen>
  );
}
