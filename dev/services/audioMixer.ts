/** Time for the browser's media thread to start an element after play() has resolved. */
const START_DELAY_MS = 10;

/** Plays audio elements through one output, which keeps them in sync. */
export class AudioMixer {
  private context: AudioContext | undefined;
  private startingElementCount = 0;

  /**
   * Returns the volume control of audio. Chromium would move an element whose own volume is 0
   * to another clock.
   */
  connectElement(audio: HTMLAudioElement): GainNode {
    this.context ??= new AudioContext({ latencyHint: 'playback' });
    const gainNode = this.context.createGain();
    this.context
      .createMediaElementSource(audio)
      .connect(gainNode)
      .connect(this.context.destination);
    return gainNode;
  }

  /** Suspends the output meanwhile, so that the elements of one render start on the same sample. */
  async startElement(audio: HTMLAudioElement): Promise<void> {
    this.startingElementCount++;
    this.context?.suspend();
    // play() rejects if pause() is called before the element has started.
    await audio.play().catch(() => {});
    await new Promise(resolve => setTimeout(resolve, START_DELAY_MS));
    if (--this.startingElementCount === 0) {
      await this.context?.resume();
    }
  }
}
