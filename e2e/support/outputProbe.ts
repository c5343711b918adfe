import type { Page } from '@playwright/test';

const WINDOW_FRAME_COUNT = 8192;

/**
 * Taps every node that later connects to the speakers. The returned function reads
 * the latest 186 ms of their mono sum.
 */
export async function installOutputProbe(
  page: Page,
): Promise<() => Promise<Float32Array>> {
  const probe = await page.evaluateHandle(fftSize => {
    let analyser: AnalyserNode | undefined;
    const { prototype } = AudioNode;
    prototype.connect = new Proxy(prototype.connect, {
      apply(connect, source, parameters) {
        if (parameters[0] === source.context.destination) {
          analyser ??= new AnalyserNode(source.context, { fftSize });
          Reflect.apply(connect, source, [analyser]);
        }
        return Reflect.apply(connect, source, parameters);
      },
    });
    return () => {
      const samples = new Float32Array(fftSize);
      analyser?.getFloatTimeDomainData(samples);
      return Array.from(samples);
    };
  }, WINDOW_FRAME_COUNT);

  return async () =>
    Float32Array.from(await probe.evaluate(readSamples => readSamples()));
}
