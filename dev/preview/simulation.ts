import { createMonitor, type WritableMonitor } from '../../services/Monitor';

const DEFAULT_VALUES = {
  isServerFake: false,
  isOnline: true,
  isForeground: true,
  isStorageLow: false,
};

export type SimulationName = keyof typeof DEFAULT_VALUES;

/** The device conditions that the panel and the browser tests control. */
export type Simulation = Record<SimulationName, WritableMonitor<boolean>>;

function createStoredMonitor(name: SimulationName): WritableMonitor<boolean> {
  const monitor = createMonitor<boolean>(
    JSON.parse(sessionStorage.getItem(name) ?? 'null') ?? DEFAULT_VALUES[name],
  );
  monitor.subscribe(value =>
    sessionStorage.setItem(name, JSON.stringify(value)),
  );
  return monitor;
}

export function createSimulation(): Simulation {
  return {
    isServerFake: createStoredMonitor('isServerFake'),
    isOnline: createStoredMonitor('isOnline'),
    isForeground: createStoredMonitor('isForeground'),
    isStorageLow: createStoredMonitor('isStorageLow'),
  };
}
