const STEPS = 5;

const between = (from, to, share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });

/** Real touches, which the browser may also take for scrolling. Playwright's own can only tap. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });

  // By the page's own clock, from the frame that handled the last move: a busy page gets its events late.
  const rest = () =>
    page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 150))));

  const fingers = {
    down: (...points) => send('touchStart', points),
    up: () => send('touchEnd', []),
    async move(starts, ends) {
      for (let step = 1; step <= STEPS; step++) {
        await send(
          'touchMove',
          starts.map((start, finger) => between(start, ends[finger], step / STEPS)),
        );
      }
    },
    /** One finger through the points. It rests before it lifts, so nothing is thrown. */
    async drag(...points) {
      await fingers.down(points[0]);
      for (let leg = 1; leg < points.length; leg++) await fingers.move([points[leg - 1]], [points[leg]]);
      await rest();
      await fingers.up();
    },
    async pinch({ x, y }, fromSpan, toSpan) {
      const pair = (span) => [-1, 1].map((side) => ({ x: x + (side * span) / 2, y }));
      await fingers.down(...pair(fromSpan));
      await fingers.move(pair(fromSpan), pair(toSpan));
      await rest();
      await fingers.up();
    },
  };
  return fingers;
}
