import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { InferenceSession } from 'onnxruntime-node';
import type { OnProgress } from './download';
import { type LiteModel, loadLiteModel } from './litert';
import { type Backbone, loadBackbone, loadGraph } from './onnx';
import { defaultModelsDir, downloadWeights, locate } from './weights';

export interface Models {
  backbone: Backbone;
  /** One of our heads, by its file's name in engine/models/weights. It is loaded on first use. */
  head(name: string): Promise<InferenceSession>;
  personDetector: LiteModel;
  poseLandmarks: LiteModel;
  faceDetector: LiteModel;
}

export interface ModelOptions {
  threads?: number;
  onProgress?: OnProgress;
}

const loadMediaPipe = async (file: string): Promise<LiteModel> =>
  loadLiteModel(await readFile(locate(`@mediapipe/${file}`)));

/** Downloads the backbone's weights into `dir` first, if they are not there. */
export async function loadModels(
  dir = defaultModelsDir(),
  { threads = 2, onProgress }: ModelOptions = {},
): Promise<Models> {
  const weightsDir = resolve(dir);
  await downloadWeights(weightsDir, onProgress);
  const [backbone, personDetector, poseLandmarks, faceDetector] = await Promise.all([
    loadBackbone(weightsDir, threads),
    // The package's bundle of assets holds the detector and nothing else.
    loadMediaPipe('pose/pose_solution_packed_assets.data'),
    loadMediaPipe('pose/pose_landmark_full.tflite'),
    loadMediaPipe('face_detection/face_detection_full_range.tflite'),
  ]);
  const heads = new Map<string, Promise<InferenceSession>>();
  const head = (name: string): Promise<InferenceSession> => {
    const session = heads.get(name) ?? loadGraph(name, weightsDir, threads);
    heads.set(name, session);
    return session;
  };
  return { backbone, head, personDetector, poseLandmarks, faceDetector };
}
