import sharp from 'sharp';

/** The blue of each test picture. */
export const BLUES = { before: 40, after: 200, other: 120 };

function draw({ width, height }, colourAt) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels.set(colourAt(x, y), (y * width + x) * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Each pixel tells which picture it is from (blue) and where in it it lies (red across, green down). */
export const map = (name, size) =>
  draw(size, (x, y) => [((x + 0.5) / size.width) * 255, ((y + 0.5) / size.height) * 255, BLUES[name]].map(Math.round));

/** A red checkerboard of `cells` by `cells`, whose sharp edges show any shift. */
export const board = (name, size, cells) =>
  draw(size, (x, y) => {
    const odd = (Math.floor((x / size.width) * cells) + Math.floor((y / size.height) * cells)) % 2;
    return [odd * 255, 0, BLUES[name]];
  });

/** Red lines one pixel wide, which any shrinking turns into an even tone. */
export const threads = (name, size) => draw(size, (x) => [(x % 2) * 255, 0, BLUES[name]]);

/** Reads a screenshot or a shared file. */
export async function read(file) {
  const { data, info } = await sharp(file).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  function colour(x, y) {
    const start = (Math.floor(y) * width + Math.floor(x)) * 3;
    return [...data.subarray(start, start + 3)];
  }

  /** For a `map`: the picture that shows at a point, and the spot of it, in shares. */
  function spot(x, y) {
    const [red, green, blue] = colour(x, y);
    return { side: Object.keys(BLUES).find((name) => Math.abs(BLUES[name] - blue) < 8), x: red / 255, y: green / 255 };
  }

  /** A line of points across the picture, clear of the labels, the handle and the buttons. */
  const line = (axis) =>
    Array.from({ length: axis === 'x' ? width : height }, (_, at) =>
      axis === 'x' ? [at, height * 0.25] : [width * 0.36, at],
    );

  const sides = (axis = 'x') => line(axis).map(([x, y]) => spot(x, y).side);

  return {
    width,
    height,
    colour,
    spot,
    line,
    /** The pictures met along that line, in order. */
    order: (axis) => [...new Set(sides(axis).filter(Boolean))],
    /** The middle of the white divider, in pixels; undefined when there is none. */
    divider(axis = 'x') {
      const white = line(axis).flatMap(([x, y], at) => (Math.min(...colour(x, y)) > 245 ? [at + 0.5] : []));
      return white.length > 0 ? (white[0] + white.at(-1)) / 2 : undefined;
    },
    /** For a `map`: how many times its width the picture is drawn, against the width of this screenshot. */
    zoom: () => 0.9 / (spot(width * 0.95, height * 0.25).x - spot(width * 0.05, height * 0.25).x),
  };
}
