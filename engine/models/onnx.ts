import { InferenceSession, Tensor } from 'onnxruntime-node';
import { pixelsOf } from '../picture/pixel';
import type { Picture } from '../picture/raster';

const SHARES = Float32Array.from({ length: 256 }, (_, level) => level / 255);

export function imageTensor(picture: Picture): Tensor {
  const pixels = pixelsOf(picture);
  const area = pixels.length;
  const planes = new Float32Array(3 * area);
  for (let i = 0; i < area; i++) {
    planes[i] = SHARES[pixels[i] & 255];
    planes[area + i] = SHARES[(pixels[i] >> 8) & 255];
    planes[2 * area + i] = SHARES[(pixels[i] >> 16) & 255];
  }
  return new Tensor(planes, [1, 3, picture.height, picture.width]);
}

export function loadGraph(file: string, threads: number): Promise<InferenceSession> {
  return InferenceSession.create(file, {
    intraOpNumThreads: threads,
    // Each picture has its own shape, so a memory plan would be made for every run and never used again.
    enableMemPattern: false,
    // Each graph would keep an arena as large as its largest run.
    enableCpuMemArena: false,
    logSeverityLevel: 3,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}
