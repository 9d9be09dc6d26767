import {VIEWPORTS} from './device.ts';

/** Makes the amounts on the current screen throw while they render, as a bug would, until the error screen shows. */
export async function causeRenderError({page, expectText}) {
  const viewport = page.viewportSize();
  const originalDescriptor = await page.evaluateHandle(() => {
    const descriptor = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('Simulated render error');
      },
    });
    return descriptor;
  });
  // A change of layout renders the screen again.
  await page.setViewportSize(viewport.width === VIEWPORTS.phone.width ? VIEWPORTS.tablet : VIEWPORTS.phone);
  await expectText('This screen stopped working');
  await page.setViewportSize(viewport);
  await originalDescriptor.evaluate(
    descriptor => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', descriptor),
  );
}
