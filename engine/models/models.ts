import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { InferenceSession } from 'onnxruntime-node';
import { type Backbone, loadBackbone } from './backbone';
import { type LiteModel, loadLiteModel } from './litert';
import { loadGraph } from './onnx';
import { defaultModelsDir, downloadWeights, graphFile, locate } from './weights';

export interface Models {
  backbone: Backbone;
  /** One of our heads, by its file's name in engine/models/weights. It is loaded on first use. */
  head(name: string): Promise<InferenceSession>;
  personDetector: LiteModel;
  poseLandmarks: LiteModel;
  faceDetector: LiteModel;
}

/** Loads on first use: their runtime takes 130 MB, which dressing and searching can do without. */
function mediaPipeModel(file: string): LiteModel {
  let loading: Promise<LiteModel> | undefined;
  return async (rgb) => (await (loading ??= readFile(locate(`@mediapipe/${file}`)).then(loadLiteModel)))(rgb);
}

/** Downloads the backbone's weights into `dir` first, if they are not there. */
export async function loadModels(dir = defaultModelsDir(), { threads = 2 } = {}): Promise<Models> {
  const weightsDir = resolve(dir);
  await downloadWeights(weightsDir);
  const heads = new Map<string, Promise<InferenceSession>>();
  const head = (name: string): Promise<InferenceSession> => {
    const session = heads.get(name) ?? loadGraph(graphFile(name), threads);
    heads.set(name, session);
    return session;
  };
  return {
    backbone: await loadBackbone(weightsDir, threads),
    head,
    // The package's bundle of assets holds the detector and nothing else.
    personDetector: mediaPipeModel('pose/pose_solution_packed_assets.data'),
    poseLandmarks: mediaPipeModel('pose/pose_landmark_full.tflite'),
    faceDetector: mediaPipeModel('face_detection/face_detection_full_range.tflite'),
  };
}
