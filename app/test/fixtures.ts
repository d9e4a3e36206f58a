import { randomUUID } from 'node:crypto';

const NOW = '2027-01-06T10:00:00.000Z';
const picturePath = () => `/pictures/${randomUUID()}`;
const pictures = () => ({ imageUrl: picturePath(), thumbnailUrl: picturePath() });

export const aPhoto = (changes = {}) => ({
  id: randomUUID(),
  width: 768,
  height: 1024,
  status: 'ready',
  rejectReason: null,
  ...pictures(),
  ...changes,
});

export const aUser = (changes = {}) => ({
  id: randomUUID(),
  email: 'shopper@example.com',
  locale: 'en',
  defaultQuality: 'fast',
  bodyPhoto: aPhoto(),
  createdAt: NOW,
  ...changes,
});

export const aGarment = (changes = {}) => ({
  id: randomUUID(),
  source: 'gallery',
  name: '',
  category: 'tops',
  alternatives: [],
  ...pictures(),
  productUrl: null,
  price: null,
  currency: null,
  inWardrobe: true,
  createdAt: NOW,
  ...changes,
});

export const aSuccess = () => ({
  status: 'succeeded',
  creditCharged: true,
  resultUrl: picturePath(),
  thumbnailUrl: picturePath(),
  changedArea: { x: 0.25, y: 0.2, width: 0.5, height: 0.4 },
  finishedAt: NOW,
});

export const aJob = ({ garments = [aGarment()], ...changes } = {}) => ({
  id: randomUUID(),
  bodyPhotoId: randomUUID(),
  garments,
  garmentIds: garments.map(({ id }) => id),
  quality: 'fast',
  status: 'queued',
  errorCode: null,
  creditCharged: false,
  beforeUrl: picturePath(),
  resultUrl: null,
  thumbnailUrl: null,
  width: 768,
  height: 1024,
  changedArea: null,
  favorite: false,
  createdAt: NOW,
  finishedAt: null,
  ...changes,
});

/** A try-on that has succeeded. */
export const aTryOn = (changes = {}) => aJob({ ...aSuccess(), ...changes });

export const aHit = (changes = {}) => ({
  id: randomUUID(),
  title: 'Linen shirt',
  store: 'Example Store',
  imageUrl: 'https://shop.example/a.jpg',
  thumbnailUrl: picturePath(),
  productUrl: 'https://shop.example/p/1',
  price: 39.9,
  currency: 'EUR',
  score: 0.91,
  sample: false,
  favorite: false,
  ...changes,
});

export const aSearch = (changes = {}) => ({
  id: randomUUID(),
  attributes: { category: 'tops', colour: 'blue', pattern: 'striped', style: 'casual' },
  hits: [aHit()],
  thumbnailUrl: picturePath(),
  favorite: false,
  createdAt: NOW,
  ...changes,
});

export const LINK = {
  title: 'Wool coat',
  imageUrl: 'https://shop.example/coat.jpg',
  price: 129,
  currency: 'EUR',
  productUrl: 'https://shop.example/coat',
};
