import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { server } from '../test/fakeServer';
import { aGarment, aTryOn, LINK } from '../test/fixtures';
import { phone } from '../test/phone';
import { press, renderApp, see, setOnline, type } from '../test/renderApp';

const ITEMS = { Shirt: 'tops', Jeans: 'bottoms', Coat: 'outerwear', Boots: 'shoes', Gown: 'dresses' };

async function openWardrobe(garments = Object.entries(ITEMS).map(([name, category]) => aGarment({ name, category }))) {
  server.garments = garments;
  await renderApp();
  await press('Wardrobe');
}

async function select(...names) {
  for (const name of names) await press(new RegExp(`^${name},`));
}

test('an outfit takes 2 to 4 items that fit together, for one job', async () => {
  await openWardrobe();
  await press(/^Build an outfit/);
  await select('Shirt');
  expect(screen.getByLabelText('Try Outfit')).toBeDisabled();
  await select('Jeans', 'Coat', 'Boots', 'Gown');
  expect(screen.getByLabelText('Try Outfit')).toBeDisabled();
  await press('Remove Boots');
  await see('“Shirt” and “Gown” are worn in the same place. Keep one of them.');
  await press('Try Outfit');
  expect(server.tryOns).toEqual([]);
  await select('Gown');
  await press('Try Outfit');
  await see('Your try-on');
  expect(server.tryOns.map(({ garments }) => garments.map(({ name }) => name))).toEqual([['Shirt', 'Jeans', 'Coat']]);
});

test('a picture added behind the plus is named, and the list shows it', async () => {
  await openWardrobe([]);
  await see('Nothing here yet');
  await press('Add to wardrobe');
  await press(/^Gallery/);
  await type('Name', 'Silk blouse');
  await press('Outerwear');
  expect(screen.queryByLabelText('Share link')).toBeNull();
  await type('Product link', 'javascript:alert(1)');
  await press('Save');
  await see(/starts with http/);
  await type('Product link', 'https://shop.example/blouse');
  await press('Save');
  await see('Changes saved');

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share link');
  expect(share).toHaveBeenCalledWith({ [Platform.OS === 'ios' ? 'url' : 'message']: 'https://shop.example/blouse' });
  await press('Back');
  await screen.findByLabelText('Silk blouse, Outerwear');
});

test('a link is previewed, and kept after Confirm', async () => {
  await openWardrobe([]);
  await press('Add to wardrobe');
  await press(/^Paste Link/);
  phone.clipboard = 'ftp://shop.example/coat';
  await press('Paste');
  await see(/starts with http/);
  server.reject('POST /link/resolve', 'no_garment_image');
  phone.clipboard = `Look at this! ${LINK.productUrl}`;
  await press('Paste');
  await see('No garment image on that page');
  server.mend('POST /link/resolve');
  await press('Find product');
  await see('€129.00');
  expect(server.garments).toEqual([]);
  await press('Confirm');
  await see('Saved to your wardrobe');
  expect(server.garments).toMatchObject([{ name: 'Wool coat', inWardrobe: true, productUrl: LINK.productUrl }]);
});

test('typed text survives a failed save, and is not dropped without a question', async () => {
  await openWardrobe();
  await select('Shirt');
  await type('Name', 'Linen shirt');
  server.reject('PATCH /garments/:id', 'unavailable');
  await press('Save');
  await see(/server isn't available/);
  await press('Back');
  await see('Discard your changes?');
  await press('Cancel');
  expect(screen.getByDisplayValue('Linen shirt')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  await screen.findByLabelText('Shirt, Tops');
});

test('deleting asks first, and takes the item off the list', async () => {
  await openWardrobe();
  await select('Shirt');
  await press('Delete');
  await see('Delete this item?');
  expect(server.calls('DELETE /garments/:id')).toEqual([]);
  await act(async () => fireEvent.press(screen.getByText('Delete')));
  await screen.findByLabelText('Jeans, Bottoms');
  expect(screen.queryByLabelText('Shirt, Tops')).toBeNull();
});

test('offline, lists never opened before are there, and Try on says why not', async () => {
  server.tryOns = [aTryOn({ favorite: true, garments: [aGarment({ name: 'Parka' })] })];
  server.garments = [aGarment({ name: 'Shirt' }), aGarment({ name: 'Jeans', category: 'bottoms' })];
  await renderApp();
  setOnline(false);
  expect(screen.getByLabelText(/^Gallery/)).toBeDisabled();
  for (const list of ['History', 'Favourites']) {
    await press(list);
    await screen.findByLabelText(/^Parka, Done/);
    await press('Back');
  }
  await press('Wardrobe');
  await press('Bottoms');
  await see('Jeans');
  expect(screen.queryByText('Shirt')).toBeNull();
  await press('Try on');
  await see("You're offline");
  expect(server.calls('POST /tryons')).toEqual([]);
});

test('a list that fails to load says so, and Retry loads it', async () => {
  server.reject('GET /garments', 'invalid_request');
  await openWardrobe();
  await see("Couldn't load this");
  server.mend('GET /garments');
  await press('Retry');
  await see('Shirt');
});

test('of 2,000 items only a page is fetched and a screenful mounted, until the end is near', async () => {
  await openWardrobe(Array.from({ length: 2000 }, (_, index) => aGarment({ name: `Item ${index}` })));
  await see('Item 0');
  expect(screen.getAllByText(/^Item/).length).toBeLessThan(40);
  const cursors = () => server.calls('GET /garments').map(({ query }) => query.cursor);
  expect(cursors()).toEqual([undefined]);
  fireEvent(screen.getByTestId('grid'), 'endReached');
  await waitFor(() => expect(cursors()).toEqual([undefined, '60']));
});
