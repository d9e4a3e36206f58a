export { readPage as default } from './page/read-page';
