import { hostEngine } from '../engine/host';
import { standInEngine } from './stand-in-engine';

hostEngine(
  process.argv[2].endsWith('broken') ? Promise.reject(new Error('No models')) : Promise.resolve(standInEngine()),
);
