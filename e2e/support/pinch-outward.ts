import type { Page } from '@playwright/test';

/** Playwright has no multi-touch API, so the touches go through the DevTools protocol. */
export async function pinchOutward(page: Page, center: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: center.x + offset, y: center.y })),
    });
  await sendTouches('touchStart', [-30, 30]);
  for (const offset of [45, 60, 90, 120, 150]) {
    await sendTouches('touchMove', [-offset, offset]);
  }
  await sendTouches('touchEnd', []);
}
