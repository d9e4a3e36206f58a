import { analyseBody } from './body/analyse';
import { framingPacking, findBody } from './body/framing';
import { checkPhoto } from './body/verdict';
import { describe } from './describe/describe';
import { dress } from './dress';
import type { Analysed, DressRequest, DressResult, Engine } from './engine';
import { garmentOf, readGarment } from './garment/read';
import { loadModels, type Models } from './models/models';
import { decodePicture } from './picture/decode';
import { withThumbnail } from './picture/encode';
import { sitterPacking, studySitter, type Sitter } from './sitter';

export type * from './engine';
export { downloadWeights } from './models/weights';

/** Carries on from the check's analysis, or starts from the picture if another version wrote that. */
async function study(models: Models, { picture, analysis }: Analysed): Promise<Sitter> {
  const framing = framingPacking.unpack(analysis) ?? (await findBody(models, await decodePicture(picture)));
  return studySitter(await analyseBody(models, framing));
}

async function dressStored(models: Models, { photo, garments, quality }: DressRequest): Promise<DressResult> {
  const stored = sitterPacking.unpack(photo.analysis);
  const sitter = stored ?? (await study(models, photo));
  const photoAnalysis = stored ? undefined : sitterPacking.pack(sitter);
  const outfit = await Promise.all(garments.map((garment) => garmentOf(models, garment)));
  const { picture, changedArea } = await dress(photo.picture, sitter, outfit, quality);
  return { ...(await withThumbnail(picture, 'image/jpeg')), changedArea, photoAnalysis };
}

export async function loadEngine(modelsDir?: string): Promise<Engine> {
  const models = await loadModels(modelsDir);
  return {
    checkPhoto: (upload) => checkPhoto(models, upload),
    studyPhoto: async (photo) => sitterPacking.pack(await study(models, photo)),
    readGarment: (upload, category) => readGarment(models, upload, category),
    describe: (upload) => describe(models, upload),
    dress: (request) => dressStored(models, request),
  };
}
