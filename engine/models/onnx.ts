import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Picture } from '../picture/raster';

const SHARES = Float32Array.from({ length: 256 }, (_, level) => level / 255);

export function imageTensor({ width, height, data }: Picture): Tensor {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let c = 0; c < 3; c++) for (let i = 0; i < area; i++) planes[c * area + i] = SHARES[data[4 * i + c]];
  return new Tensor(planes, [1, 3, height, width]);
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
