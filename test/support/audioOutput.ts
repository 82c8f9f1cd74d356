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

const RECORDER_MODULE = `
  registerProcessor('recorder', class extends AudioWorkletProcessor {
    samples = [];
    constructor({ processorOptions }) {
      super();
      this.sampleCount = processorOptions.sampleCount;
    }
    process([[channel = []]]) {
      this.samples.push(...channel);
      if (this.samples.length >= this.sampleCount) {
        this.port.postMessage(this.samples);
      }
      return this.samples.length < this.sampleCount;
    }
  });
`;

/** Records, in mono, what the page sends to Chromium's audio output during the next durationMs. */
export function recordAudioOutput(
  page: Page,
  durationMs: number,
): Promise<Recording> {
  return page.evaluate(
    async request => {
      const stream = await navigator.mediaDevices.getDisplayMedia({
        preferCurrentTab: true,
        audio: {
          autoGainControl: false,
          echoCancellation: false,
          noiseSuppression: false,
        },
      } as DisplayMediaStreamOptions);
      stream.getVideoTracks().forEach(track => track.stop());
      const context = new AudioContext({ latencyHint: 'playback' });
      const { sampleRate } = context;
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(request.module)}`,
      );
      const recorder = new AudioWorkletNode(context, 'recorder', {
        channelCount: 1,
        channelCountMode: 'explicit',
        numberOfOutputs: 0,
        processorOptions: {
          sampleCount: (request.durationMs * sampleRate) / 1000,
        },
      });
      context.createMediaStreamSource(stream).connect(recorder);
      const samples = await new Promise<number[]>(resolve => {
        recorder.port.onmessage = event => resolve(event.data);
      });
      stream.getTracks().forEach(track => track.stop());
      await context.close();
      return { samples, sampleRate };
    },
    { durationMs, module: RECORDER_MODULE },
  );
}
