import { expect } from '@playwright/test';
import { openPhotoViewer } from '../support/open-photo-viewer.ts';
import { getPhotoBounds } from '../support/photo-annotations.ts';
import { pinchOutward } from '../support/pinch-outward.ts';
import { test } from '../support/test.ts';

const CENTER = { x: 195, y: 400 };

async function dragHorizontally(page, distance) {
  await page.mouse.move(CENTER.x - distance / 2, CENTER.y);
  await page.mouse.down();
  await page.mouse.move(CENTER.x + distance / 2, CENTER.y, { steps: 10 });
  await page.mouse.up();
}

async function getRoundedPhotoBounds(page) {
  const { x, width } = await getPhotoBounds(page);
  return { x: Math.round(x), width: Math.round(width) };
}

test.beforeEach(({ page, server, openApp, translate }) =>
  openPhotoViewer({ page, server, openApp, translate }),
);

test('moves to the next photo on a swipe to the left', async ({ page }) => {
  await dragHorizontally(page, -300);

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('zooms in on a double tap', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => getRoundedPhotoBounds(page)).toMatchObject({ width: 975 });
});

test('zooms in on a pinch', async ({ page }) => {
  await pinchOutward(page, CENTER);

  await expect.poll(async () => (await getRoundedPhotoBounds(page)).width).toBeGreaterThan(600);
});

test('pans a zoomed photo to its edge instead of changing the photo', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(() => getRoundedPhotoBounds(page)).toMatchObject({ width: 975 });

  await dragHorizontally(page, -380);

  await expect.poll(() => getRoundedPhotoBounds(page)).toEqual({ x: -585, width: 975 });
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('moves to the next photo on a swipe to the right', async ({ page }) => {
    await dragHorizontally(page, 300);

    const secondTab = page.getByRole('dialog').getByRole('tab').nth(1);
    await expect(secondTab).toHaveAttribute('aria-selected', 'true');
  });
});
