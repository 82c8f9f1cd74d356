import { type TurboModule, TurboModuleRegistry } from 'react-native';
import type { CodegenTypes } from 'react-native';

export type Input = {
  path: string;
  gain: number;
};

export type Request = {
  inputs: Input[];
  outputPath: string;
  /** null writes WAV. */
  mp3BitrateKbps: CodegenTypes.Int32 | null;
};

export type Failure = {
  code: string;
  message: string;
};

export interface Spec extends TurboModule {
  /**
   * Runs the request, whose paths are absolute, on a new thread. A C++ module cannot reject with
   * a code, so the promise resolves with the failure, or with null on success.
   */
  startTask(
    taskId: CodegenTypes.Int32,
    request: Request,
    onProgress: (fraction: number) => void,
  ): Promise<Failure | null>;
  cancelTask(taskId: CodegenTypes.Int32): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeEncoder');
