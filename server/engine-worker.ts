import { loadEngine } from '#engine';
import { hostEngine } from './engine/host';

hostEngine(loadEngine(process.argv[2]));
