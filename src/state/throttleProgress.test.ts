import { throttleProgress } from './throttleProgress';

test('only the first report of each percentage is passed on, with its details', () => {
  const onProgress = jest.fn();
  const reportProgress = throttleProgress(onProgress);

  [0.001, 0.01, 0.012, 0.5, 1].forEach((progress, index) =>
    reportProgress(progress, index),
  );

  expect(onProgress.mock.calls).toEqual([
    [0.01, 1],
    [0.5, 3],
    [1, 4],
  ]);
});
