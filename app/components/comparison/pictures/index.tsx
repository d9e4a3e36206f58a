export { SkiaPictures as Pictures } from './SkiaPictures';
