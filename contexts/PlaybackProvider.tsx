import type { ReactNode } from 'react';

export function PlaybackProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return children;
}
