import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Picture } from '../picture/raster';
import { writeWhole } from './download';
import { imageTensor, loadGraph } from './onnx';
import { patchGroups } from './patches';
import { graphFile } from './weights';

export interface Features {
  /** [1, 3, height, width], RGB from 0 to 1. */
  image: Tensor;
  /** [1, 1152, height / 14, width / 14]: layers 6, 9 and 12. */
  features: Tensor;
  /** 384 numbers for the picture as a whole. */
  token: Float32Array;
}

/** The picture's sides must be multiples of 14. Its alpha is ignored. */
export type Backbone = (picture: Picture) => Promise<Features>;

/** Our graph turns the downloaded weights into eight-bit ones. That takes seconds, so the outcome is kept beside them. */
async function preparedFile(weightsDir: string): Promise<string> {
  const graph = await readFile(graphFile('backbone'));
  const file = join(weightsDir, `backbone-${createHash('sha256').update(graph).digest('hex').slice(0, 16)}.onnx`);
  if (existsSync(file)) return file;
  await writeWhole(file, async (partial) => {
    const session = await InferenceSession.create(graph, {
      // Higher levels suit only this processor.
      graphOptimizationLevel: 'basic',
      optimizedModelFilePath: partial,
      extra: { session: { model_external_initializers_file_folder_path: weightsDir } },
    });
    await session.release();
  }).catch((cause: Error) => {
    throw new Error(`Could not prepare the model in ${weightsDir}: ${cause.message}`, { cause });
  });
  return file;
}

export async function loadBackbone(weightsDir: string, threads: number): Promise<Backbone> {
  const session = await loadGraph(await preparedFile(weightsDir), threads);
  return async (picture) => {
    const image = imageTensor(picture);
    const groups = new Tensor('int64', [0, ...patchGroups(picture)]);
    const { features, token } = await session.run({ image, groups });
    return { image, features, token: token.data as Float32Array };
  };
}
