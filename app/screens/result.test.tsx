import { pixelsOf } from '../test/comparison/skia';
import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { BackHandler } from 'react-native';
import { AFTER, BEFORE, layOutPage, openResult, pass, pixels, sweptIn, visitResult } from '../test/comparison/stage';
import { server } from '../test/fakeServer';
import { aGarment, aTryOn } from '../test/fixtures';
import { press, renderApp, see, setOnline } from '../test/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** CanvasKit has no system fonts, so captions borrow the icon font. */
function lendFont() {
  const font = require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFileSync(font))), 'System');
  const { Make } = Object.getPrototypeOf(Skia.ParagraphBuilder);
  Skia.ParagraphBuilder.Make = (style) => Make.call(Skia.ParagraphBuilder, style, provider);
}

async function share(choice) {
  await press('Share');
  await press(choice);
  await pass(1000);
  const [uri, options] = shareAsync.mock.lastCall;
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await new File(uri).bytes()));
  return { uri, ...options, size: [image.width(), image.height()], colourAt: pixelsOf(image) };
}

const about = (colour) => colour.map((value) => expect.closeTo(value, -1));

test('the share sheet gets a newly painted JPEG under a neutral name, one share at a time', async () => {
  lendFont();
  await openResult({ width: 300, height: 400 });

  const single = await share('Share the result');
  expect(single).toMatchObject({ uri: expect.stringMatching(/^file:.*\/try-on\.jpg$/), mimeType: 'image/jpeg' });
  expect([single.size, single.colourAt(20, 375)]).toEqual([[300, 400], about(AFTER)]);

  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  const { size, colourAt } = await share('Share before and after');
  expect([size, colourAt(150, 200), colourAt(450, 200)]).toEqual([[603, 400], about(BEFORE), about(AFTER)]);
  const underCaptions = [colourAt(19, 375)[0], colourAt(322, 375)[2]];
  expect(Math.max(...underCaptions)).toBeLessThan(140);
  expect(screen.getByLabelText('Share')).toBeDisabled();
});

test('a share that fails says so', async () => {
  await openResult({ width: 30, height: 40 });
  shareAsync.mockRejectedValueOnce(new Error('No app can open it'));
  await press('Share');
  await press('Share the result');
  await see("Couldn't share the picture. Try again.");
});

test('an outfit is saved whole, and Shop asks which piece', async () => {
  const piece = (changes) => aGarment({ inWardrobe: false, ...changes });
  server.garments = [
    piece({ productUrl: 'https://shop.example/top' }),
    piece({ category: 'bottoms', name: 'Jeans', productUrl: 'https://shop.example/jeans' }),
  ];
  await openResult({ garments: server.garments });
  await press('Save to wardrobe');
  await see('In your wardrobe');
  expect(server.garments.map(({ inWardrobe }) => inWardrobe)).toEqual([true, true]);

  await press('Shop');
  fireEvent.press(screen.getAllByLabelText('Jeans').at(-1));
  await pass(1000);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.example/jeans');
});

test('offline, the strip offers the results that History holds for the same photo', async () => {
  const made = (name, bodyPhotoId) => aTryOn({ garments: [aGarment({ name })], ...(bodyPhotoId && { bodyPhotoId }) });
  const { id } = server.user.bodyPhoto;
  server.tryOns = [made('Shirt', id), made('Coat', id), made('On another photo')];
  await renderApp();
  setOnline(false);
  await press('Shirt');
  layOutPage();
  await screen.findByLabelText('Coat, Fast');
  expect(screen.queryByLabelText('On another photo, Fast')).toBeNull();
});

test('a broken file shows the photo and offers Retry, which downloads it again', async () => {
  await visitResult({}, ['not a picture']);
  await see("Couldn't load the picture.");
  await pass(100);
  expect(pixels()(250, 100)).toEqual(BEFORE);
  await press('Retry');
  await sweptIn();
  expect([pixels()(50, 100), pixels()(250, 100)]).toEqual([BEFORE, AFTER]);
});

test('the back button leaves full screen, not the page', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openResult();
  await press('Full screen');
  expect(screen.queryByLabelText('Share')).toBeNull();
  const [, onBack] = listen.mock.lastCall;
  act(() => expect(onBack()).toBe(true));
  expect(screen.getByLabelText('Share')).toBeOnTheScreen();
});
