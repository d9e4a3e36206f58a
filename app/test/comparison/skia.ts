// Import this before anything that imports Skia. It puts the real engine, as WebAssembly, behind Skia's mock.
import { TextDecoder } from 'node:util';
import { File } from 'expo-file-system';

global.CanvasKit = {};

const skia = () => require('@shopify/react-native-skia');

beforeAll(async () => {
  // Expo's decoder knows only UTF-8.
  global.TextDecoder = TextDecoder;
  Object.assign(global.CanvasKit, await require('canvaskit-wasm/bin/full/canvaskit')());
  const { Data } = skia().Skia;
  Data.fromURI = async (uri) => Data.fromBytes(await new File(uri).bytes());
});

export function imageOf({ width, height }, draw) {
  const surface = skia().Skia.Surface.Make(width, height);
  draw(surface.getCanvas());
  return surface.makeImageSnapshot();
}

export const plainPng = (colour, size = { width: 30, height: 40 }) =>
  imageOf(size, (canvas) => canvas.clear(skia().Skia.Color(colour))).encodeToBytes();

/** Gives a function from a point to its red, green and blue. */
export function pixelsOf(image) {
  const { AlphaType, ColorType } = skia();
  const [width, height] = [image.width(), image.height()];
  const bytes = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return (x, y) => [0, 1, 2].map((channel) => bytes[(Math.floor(y) * width + Math.floor(x)) * 4 + channel]);
}
