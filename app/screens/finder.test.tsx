import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { server } from '../test/fakeServer';
import { aHit } from '../test/fixtures';
import { phone } from '../test/phone';
import { press, renderApp, see } from '../test/renderApp';

async function pickScreenshot() {
  await renderApp();
  await press('Finder');
  await press('Upload a screenshot');
  await screen.findByLabelText('Search');
}

test('the dragged crop is what is searched, and a hit is tried on in one tap', async () => {
  server.reading = { alternatives: ['bottoms'] };
  await pickScreenshot();
  // The picture is shown at 300 x 400, inside a margin of 22.
  fireEvent(screen.getByTestId('crop-room'), 'layout', { nativeEvent: { layout: { width: 344, height: 600 } } });
  fireEvent(screen.getByTestId('crop-picture'), 'load', { nativeEvent: { source: phone.decodes } });
  await act(async () => getByGestureTestId('crop').handlers.onBegin({ x: 22, y: 22 }));
  await act(async () => getByGestureTestId('crop').handlers.onUpdate({ x: 172, y: 122 }));
  await press('Search');
  await see('€39.90');
  expect(phone.edits[0]).toMatchObject({
    crop: { originX: 1500, originY: 1000, width: 1500, height: 3000 },
    resize: { height: 1024 },
  });

  await press('Open store');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.example/p/1');
  await press('Try on');
  await see('Your try-on');
  expect(server.calls('POST /garments/from-hit')[0].body).toEqual({ hitId: server.hits[0].id });
});

test('no hits suggest a crop, and Retry returns to the same picture', async () => {
  server.hits = [];
  await pickScreenshot();
  await press('Search');
  await see('No similar products found');
  await press('Retry');
  await see('Drag the corners to frame the garment.');
});

test("a sample, or a feed's link that is no web address, opens nothing", async () => {
  server.hits = [aHit({ sample: true }), aHit({ productUrl: 'tel:123' })];
  await pickScreenshot();
  await press('Search');
  const [sample, odd] = await screen.findAllByLabelText('Open store');
  fireEvent.press(sample);
  await see(/has no real store/);
  fireEvent.press(odd);
  await see("Couldn't open that link");
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('searches and products become favourites, and a refused heart turns back', async () => {
  await pickScreenshot();
  await press('Search');
  await see('Linen shirt');
  await press('Add to favourites');
  await screen.findByLabelText('Remove from favourites');
  server.reject('PUT /favorites/:kind/:id', 'unavailable');
  await press('Add to favourites');
  await see(/server isn't available/);
  server.mend('PUT /favorites/:kind/:id');
  await press('Add to favourites');
  await waitFor(() => expect(server.hits[0].favorite).toBe(true));

  await press('Back');
  await press('Try-On');
  await press('Favourites');
  await press('Searches');
  await press('Tops · Blue, 1 similar product');
  await see('Striped');
  await press('Back');
  await press('Products');
  await press(/^Linen shirt/);
  await press('Remove from favourites');
  await press('Back');
  await see('Nothing here yet');
});
