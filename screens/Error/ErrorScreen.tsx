import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { Screen } from '../../theme/primitives';

export function ErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        illustration={<IconBadge icon="alert-circle-outline" isError />}
        title="Something went wrong"
        message="Your songs are still on this phone. If this keeps happening, close Sixstem and open it again."
      >
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
