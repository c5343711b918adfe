/**
 * Returns a listener that calls `onProgress` only when the rounded percentage changes.
 * A long operation reports thousands of blocks, and each call renders a screen.
 */
export function throttleProgress<Details extends unknown[]>(
  onProgress: (progress: number, ...details: Details) => void,
) {
  let publishedPercent = 0;
  return (progress: number, ...details: Details): void => {
    const percent = Math.round(progress * 100);
    if (percent !== publishedPercent) {
      publishedPercent = percent;
      onProgress(progress, ...details);
    }
  };
}
