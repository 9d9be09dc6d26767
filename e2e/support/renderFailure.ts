/** Makes every amount throw while it renders, as a bug in a screen would. Returns a function that undoes this. */
export async function breakNumberFormatting(page) {
  const originalDescriptor = await page.evaluateHandle(() => {
    const descriptor = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('Simulated render error');
      },
    });
    return descriptor;
  });
  return () =>
    originalDescriptor.evaluate(
      descriptor => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', descriptor),
    );
}
