import { analyseBody } from './body/analyse';
import { checkPhoto } from './body/verdict';
import { describe } from './describe/describe';
import { dress } from './dress';
import type { DressRequest, DressResult, Engine } from './engine';
import { garmentOf, readGarment } from './garment/read';
import { loadModels, type Models } from './models/models';
import { decodePicture } from './picture/decode';
import { withThumbnail } from './picture/encode';
import { sitterPacking, studySitter } from './sitter';

export type * from './engine';
export { downloadWeights } from './models/weights';

async function dressStored(models: Models, request: DressRequest): Promise<DressResult> {
  // The analyses are unpacked while another core decodes the photo.
  const [photo, stored, garments] = await Promise.all([
    decodePicture(request.photo.picture),
    sitterPacking.unpack(request.photo.analysis),
    Promise.all(request.garments.map((garment) => garmentOf(models, garment))),
  ]);
  const sitter = stored ?? studySitter(await analyseBody(models, photo));
  const { picture, changedArea } = await dress(photo, sitter, garments, request.quality);
  return { ...(await withThumbnail(picture, 'image/jpeg')), changedArea };
}

export async function loadEngine(modelsDir?: string): Promise<Engine> {
  const models = await loadModels(modelsDir);
  return {
    checkPhoto: (upload) => checkPhoto(models, upload),
    readGarment: (upload, category) => readGarment(models, upload, category),
    describe: (upload) => describe(models, upload),
    dress: (request) => dressStored(models, request),
  };
}
