import { renderPlayback } from '../support/renderPlayback';

jest.useFakeTimers();

async function getPlayerProps() {
  const song = await renderPlayback('android', {
    mix: { metronomeOn: true, metronomeVolume: 125, mutes: ['bass'] },
  });
  return [...song.players.device.players].map(player => player.props);
}

describe('PlayerHost', () => {
  it('lets one of seven players request audio focus', async () => {
    const allProps = await getPlayerProps();

    expect(allProps).toHaveLength(7);
    expect(allProps.filter(props => !props.disableFocus)).toHaveLength(1);
  });

  it('sets every level by a volume of at most 1, never by muted', async () => {
    for (const props of await getPlayerProps()) {
      expect(props.muted).toBeUndefined();
      expect(props.volume).toBeLessThanOrEqual(1);
    }
  });

  it('limits the buffer and plays despite the silent switch', async () => {
    for (const props of await getPlayerProps()) {
      expect(props).toMatchObject({
        source: { bufferConfig: { maxBufferMs: 10_000 } },
        ignoreSilentSwitch: 'ignore',
      });
    }
  });
});
