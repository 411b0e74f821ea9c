const STEPS = 16;

/** Lifting a moving finger starts a fling, and Chromium consumes the next tap to cancel it. */
const RELEASE_DELAY_MS = 120;

export async function centerOf(locator) {
  // This also waits until it has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch input. `fingersAt` gives the fingers' points as the gesture goes from 0 to 1. */
export async function gesture(
  page,
  fingersAt,
  { beforeMoving, beforeLifting } = {},
) {
  const chrome = await page.context().newCDPSession(page);
  const send = (type, points) =>
    chrome.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  await send('touchStart', fingersAt(0));
  await beforeMoving?.();
  for (let step = 1; step <= STEPS; step++) {
    await send('touchMove', fingersAt(step / STEPS));
  }
  await beforeLifting?.();
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await send('touchEnd', []);
  await chrome.detach();
}

export function drag(page, from, to, pauses) {
  return gesture(
    page,
    share => [
      {
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      },
    ],
    pauses,
  );
}

/** Two fingers, which go from one distance apart to another and turn clockwise by `twist` degrees. */
export function pinch(page, center, { from, to = from, twist = 0 }) {
  return gesture(page, share => {
    const radius = (from + (to - from) * share) / 2;
    const angle = (twist * share * Math.PI) / 180;
    return [radius, -radius].map(reach => ({
      x: center.x + reach * Math.cos(angle),
      y: center.y + reach * Math.sin(angle),
    }));
  });
}
