import { createSampleLibrary } from './sampleLibrary';
import type { SimulationName } from './simulation';

const frame = document.querySelector('iframe')!;
const sampleButton = document.querySelector('button')!;

function bindCheckboxes(): void {
  const { simulation } = frame.contentWindow!.preview;
  for (const checkbox of document.querySelectorAll('input')) {
    const monitor = simulation[checkbox.name as SimulationName];
    checkbox.checked = monitor.getValue();
    checkbox.onchange = () => monitor.setValue(checkbox.checked);
  }
}

function loadFrame(url: string): Promise<unknown> {
  frame.src = url;
  return new Promise(resolve =>
    frame.addEventListener('load', resolve, { once: true }),
  );
}

async function loadSampleLibrary(): Promise<void> {
  sampleButton.disabled = true;
  await loadFrame('./phone.html?deferred');
  await frame.contentWindow!.preview.seedLibrary(createSampleLibrary());
  await loadFrame('./phone.html');
  sampleButton.disabled = false;
}

frame.addEventListener('load', bindCheckboxes);
sampleButton.addEventListener('click', loadSampleLibrary);
loadFrame('./phone.html');
