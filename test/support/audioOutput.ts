import type { Page } from '@playwright/test';
import { findChromium } from './findChromium';

export interface Recording {
  samples: number[];
  sampleRate: number;
}

/** Pass to test.use in a file that calls recordAudioOutput. */
export const AUDIO_CAPTURE_OPTIONS = {
  launchOptions: {
    executablePath: findChromium(),
    ignoreDefaultArgs: ['--mute-audio'],
    args: ['--auto-accept-this-tab-capture', '--disable-audio-output'],
  },
};

declare const MediaStreamTrackProcessor: new (options: {
  track: MediaStreamTrack;
  maxBufferSize: number;
}) => { readable: ReadableStream<AudioData> };

/** Records the left channel of what the page sends to Chromium's audio output for durationMs. */
export function recordAudioOutput(
  page: Page,
  durationMs: number,
): Promise<Recording> {
  return page.evaluate(async durationSeconds => {
    const stream = await navigator.mediaDevices.getDisplayMedia({
      preferCurrentTab: true,
      audio: {
        autoGainControl: false,
        echoCancellation: false,
        noiseSuppression: false,
      },
    } as DisplayMediaStreamOptions);
    stream.getVideoTracks()[0].stop();
    const [track] = stream.getAudioTracks();
    const reader = new MediaStreamTrackProcessor({
      track,
      maxBufferSize: 1000,
    }).readable.getReader();
    const samples: number[] = [];
    let sampleRate: number;
    do {
      const block = (await reader.read()).value!;
      const channel = new Float32Array(block.numberOfFrames);
      block.copyTo(channel, { planeIndex: 0, format: 'f32-planar' });
      samples.push(...channel);
      sampleRate = block.sampleRate;
      block.close();
    } while (samples.length < durationSeconds * sampleRate);
    track.stop();
    return { samples, sampleRate };
  }, durationMs / 1000);
}
