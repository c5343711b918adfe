import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  createLoop,
  getEffectiveSpeed,
  getLoopRange,
  getRangeError,
  getSaveError,
  MAX_LOOP_COUNT,
  reorderLoops,
} from './loops';

const SELECTION = { startMs: 1000, endMs: 9000 };

function createLoops(loopCount) {
  return range(loopCount).reduce(
    loops => [...loops, createLoop('project', SELECTION, loops)],
    [],
  );
}

test.each([
  [1000, 9000, null],
  [0, 10000, null],
  [1000, 1250, null],
  [1000, 1249, 'Loop must be at least 0.25 s'],
  [1000, 1100, 'Loop must be at least 0.25 s'],
  [5000, 1000, 'Loop must be at least 0.25 s'],
  [-1, 5000, 'Loop must be inside the song'],
  [5000, 10001, 'Loop must be inside the song'],
])(
  'the range from %d to %d ms of a 10 s song has the error %p',
  (startMs, endMs, expectedError) => {
    expect(getRangeError({ startMs, endMs }, 10000)).toBe(expectedError);
  },
);

test.each([
  [49, null],
  [50, 'A project can hold at most 50 loops'],
])('saving beside %d loops has the error %p', (loopCount, expectedError) => {
  const project = { selection: SELECTION, durationMs: 10000 };

  expect(getSaveError(project, createLoops(loopCount))).toBe(expectedError);
});

test('the A/B range is the active loop, or else the selection', () => {
  const loops = createLoops(2);

  expect(
    getLoopRange({ activeLoopId: loops[1].id, selection: null }, loops),
  ).toBe(loops[1]);
  expect(
    getLoopRange({ activeLoopId: null, selection: SELECTION }, loops),
  ).toBe(SELECTION);
});

test.each([
  [0.5, true, 0.5],
  [0.5, false, 0.9],
  [null, true, 0.9],
])(
  'speedOverride %p with loopEnabled %p gives speed %p',
  (speedOverride, loopEnabled, expectedSpeed) => {
    const loop = { ...createLoops(1)[0], speedOverride };

    expect(
      getEffectiveSpeed({ activeLoopId: loop.id, loopEnabled, speed: 0.9 }, [
        loop,
      ]),
    ).toBe(expectedSpeed);
  },
);

describe('a new loop, after any deletions,', () => {
  const remainingLoops = fc.subarray(createLoops(10));

  test('has an unused name', () => {
    fc.assert(
      fc.property(remainingLoops, loops => {
        const { name } = createLoop('project', SELECTION, loops);

        expect(loops.map(loop => loop.name)).not.toContain(name);
      }),
    );
  });

  test('sorts last', () => {
    fc.assert(
      fc.property(remainingLoops, loops => {
        const { sortIndex } = createLoop('project', SELECTION, loops);

        expect(loops.filter(loop => loop.sortIndex >= sortIndex)).toEqual([]);
      }),
    );
  });
});

test('reordering moves one loop and keeps the order of the others', () => {
  const loops = createLoops(MAX_LOOP_COUNT);
  const anyIndex = fc.nat(MAX_LOOP_COUNT - 1);

  fc.assert(
    fc.property(anyIndex, anyIndex, (fromIndex, toIndex) => {
      const movedId = loops[fromIndex].id;
      const listOtherIds = list =>
        list.map(({ id }) => id).filter(id => id !== movedId);

      const reorderedLoops = reorderLoops(loops, fromIndex, toIndex);

      expect(reorderedLoops[toIndex].id).toBe(movedId);
      expect(listOtherIds(reorderedLoops)).toEqual(listOtherIds(loops));
      expect(reorderedLoops.map(({ sortIndex }) => sortIndex)).toEqual(
        range(MAX_LOOP_COUNT),
      );
    }),
  );
});
