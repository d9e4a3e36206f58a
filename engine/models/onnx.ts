import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Picture, Size } from '../picture/raster';
import { graphFile } from './weights';

export const PATCH = 14;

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

/** The size of about so many patches, with sides that are multiples of 28, that is nearest a shape. */
export function backboneSize({ width, height }: Size, patches: number): Size {
  const pairs = (ratio: number): number => Math.min(Math.max(Math.round(Math.sqrt(patches * ratio) / 2), 2), 40);
  return { width: pairs(width / height) * 2 * PATCH, height: pairs(height / width) * 2 * PATCH };
}

const SHARES = Float32Array.from({ length: 256 }, (_, level) => level / 255);

export function imageTensor({ width, height, data }: Picture): Tensor {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let c = 0; c < 3; c++) for (let i = 0; i < area; i++) planes[c * area + i] = SHARES[data[4 * i + c]];
  return new Tensor(planes, [1, 3, height, width]);
}

export async function loadGraph(name: string, weightsDir: string, threads: number): Promise<InferenceSession> {
  return InferenceSession.create(await readFile(graphFile(name)), {
    intraOpNumThreads: threads,
    // Each picture has its own shape, so a memory plan would be made for every run and never used again.
    enableMemPattern: false,
    // Each graph would keep an arena as large as its largest run.
    enableCpuMemArena: false,
    logSeverityLevel: 3,
    extra: {
      session: { intra_op: { allow_spinning: '0' }, model_external_initializers_file_folder_path: weightsDir },
    },
  });
}

export async function loadBackbone(weightsDir: string, threads: number): Promise<Backbone> {
  const session = await loadGraph('backbone', weightsDir, threads);
  return async (picture) => {
    const image = imageTensor(picture);
    const { features, token } = await session.run({ image });
    return { image, features, token: token.data as Float32Array };
  };
}
