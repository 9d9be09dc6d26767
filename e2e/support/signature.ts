/** The points of one stroke, as fractions of the pad's width and height. */
const STROKE_POINTS = [
  [0.15, 0.25],
  [0.2, 0.7],
  [0.3, 0.3],
  [0.4, 0.7],
  [0.8, 0.45],
];

/** Draws on the signature pad of the app or of the customer's page. */
export async function drawSignature(page) {
  const pad = page.getByRole('img', {name: 'Signature pad'});
  await pad.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await pad.boundingBox();
  await page.mouse.move(x + width * 0.1, y + height * 0.7);
  await page.mouse.down();
  for (const [xFraction, yFraction] of STROKE_POINTS) {
    await page.mouse.move(x + width * xFraction, y + height * yFraction, {steps: 3});
  }
  await page.mouse.up();
}
