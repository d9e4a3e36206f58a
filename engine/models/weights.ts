import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { downloadOnce, type OnProgress, type RemoteFile } from './download';

const DINOV2_SMALL: RemoteFile = {
  url: 'https://huggingface.co/facebook/dinov2-small/resolve/ed25f3a31f01632728cabb09d1542f84ab7b0056/model.safetensors',
  sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
  bytes: 88_249_960,
};

/** `MODELS_DIR`, or else a folder in the user's cache. */
export const defaultModelsDir = (): string =>
  process.env.MODELS_DIR || join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'ai-clothes-try-on');

/** The backbone's weights: the only ones that are neither committed nor in a package. */
export const downloadWeights = (dir: string, onProgress?: OnProgress): Promise<void> =>
  downloadOnce(DINOV2_SMALL, join(dir, 'model.safetensors'), onProgress);

/** Finds a file of a package or of this project, from the source and from the bundle alike. */
export const locate = (specifier: string): string => createRequire(import.meta.url).resolve(specifier);

export const graphFile = (name: string): string => locate(`#root/engine/models/weights/${name}.onnx`);
