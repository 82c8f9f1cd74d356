import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { PlaybackEngine } from '../playback/PlaybackEngine';
import { PlayerHost } from '../playback/PlayerHost';
import { usePlayheadAnimation } from '../playback/usePlayheadAnimation';
import { useAppStore } from '../store/hooks';
import { PlaybackContext } from './PlaybackContext';
import { useServices } from './ServicesContext';

/** Renders the players outside the navigation stack, because Android detaches covered screens. */
export function PlaybackProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const store = useAppStore();
  const [engine] = useState(() => new PlaybackEngine(store, services));
  const playheadMs = usePlayheadAnimation(engine.state);
  const playback = useMemo(
    () => ({ engine, playheadMs }),
    [engine, playheadMs],
  );
  return (
    <PlaybackContext value={playback}>
      {children}
      <PlayerHost players={engine.players} Player={services.AudioPlayer} />
    </PlaybackContext>
  );
}
