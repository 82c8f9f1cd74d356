/** Time for the browser's media thread to start an element after play() has resolved. */
const START_DELAY_MS = 10;

let audioContext: AudioContext | undefined;
let startingElementCount = 0;

function getAudioContext(): AudioContext {
  audioContext ??= new AudioContext({ latencyHint: 'playback' });
  return audioContext;
}

/**
 * Routes audio to the output that all elements share, and returns its volume control. Chromium
 * would move an element whose own volume is 0 to another clock.
 */
export function connectElement(audio: HTMLAudioElement): GainNode {
  const context = getAudioContext();
  const gainNode = context.createGain();
  context
    .createMediaElementSource(audio)
    .connect(gainNode)
    .connect(context.destination);
  return gainNode;
}

/** Suspends the output meanwhile, so that the elements of one render start on the same sample. */
export async function startElement(audio: HTMLAudioElement): Promise<void> {
  startingElementCount++;
  getAudioContext().suspend();
  // play() rejects if pause() is called before the element has started.
  await audio.play().catch(() => {});
  await new Promise(resolve => setTimeout(resolve, START_DELAY_MS));
  if (--startingElementCount === 0) {
    await getAudioContext().resume();
  }
}
