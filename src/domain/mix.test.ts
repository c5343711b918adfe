import fc from 'fast-check';
import {
  applyDetent,
  areVocalsRemoved,
  getEffectiveGain,
  getRemoveVocalsChanges,
  getResetMixChanges,
  getRestoreVocalsChanges,
  getVisibleTracks,
  isDefaultMix,
  mergeChildMixes,
} from './mix';
import {
  applyTrackChanges,
  BASE_TRACK_KINDS,
  createTrack,
  DETAIL_TRACK_KINDS,
} from './tracks';

const INSTRUMENT_KINDS = ['drums', 'bass', 'guitar', 'piano', 'other'];

/** Each track's ID is its kind. */
function createTracks(kinds, parentTrackId = null) {
  return kinds.map(kind =>
    createTrack({
      id: kind,
      kind,
      parentTrackId,
      projectId: 'project',
      fileUri: kind,
    }),
  );
}

const BASE_TRACKS = createTracks(BASE_TRACK_KINDS);
const SPLIT_TRACKS = [
  ...BASE_TRACKS,
  ...createTracks(DETAIL_TRACK_KINDS.vocals, 'vocals'),
];

function listAudibleKinds(tracks) {
  const visibleTracks = getVisibleTracks(tracks);
  return visibleTracks
    .filter(track => getEffectiveGain(track, visibleTracks) > 0)
    .map(({ kind }) => kind);
}

const anyTrackChanges = fc.record({
  muted: fc.boolean(),
  solo: fc.nat(5).map(value => value === 1),
  showDetail: fc.boolean(),
  volume: fc.nat(150).map(percent => percent / 100),
});
const anyMix = fc
  .constantFrom(BASE_TRACKS, SPLIT_TRACKS)
  .chain(tracks =>
    fc.tuple(
      ...tracks.map(track =>
        anyTrackChanges.map(changes => ({ ...track, ...changes })),
      ),
    ),
  );

test('without a solo, every unmuted track plays', () => {
  expect(
    listAudibleKinds(
      applyTrackChanges(BASE_TRACKS, { vocals: { muted: true } }),
    ),
  ).toEqual(INSTRUMENT_KINDS);
});

test('only soloed tracks play, even muted ones', () => {
  const tracks = applyTrackChanges(BASE_TRACKS, {
    vocals: { solo: true },
    drums: { muted: true, solo: true },
  });

  expect(listAudibleKinds(tracks)).toEqual(['vocals', 'drums']);
});

test('the solo of a hidden track has no effect', () => {
  expect(
    listAudibleKinds(
      applyTrackChanges(SPLIT_TRACKS, { lead_vocal: { solo: true } }),
    ),
  ).toEqual(BASE_TRACK_KINDS);
});

test('a gain is either the volume or 0', () => {
  fc.assert(
    fc.property(anyMix, tracks => {
      const visibleTracks = getVisibleTracks(tracks);

      for (const track of visibleTracks) {
        expect([0, track.volume]).toContain(
          getEffectiveGain(track, visibleTracks),
        );
      }
    }),
  );
});

test('the mix holds either a parent or all its children', () => {
  fc.assert(
    fc.property(anyMix, tracks => {
      expect([
        BASE_TRACK_KINDS,
        ['lead_vocal', 'back_vocal', ...INSTRUMENT_KINDS],
      ]).toContainEqual(getVisibleTracks(tracks).map(({ kind }) => kind));
    }),
  );
});

describe('Remove vocals', () => {
  const removeVocals = tracks =>
    applyTrackChanges(tracks, getRemoveVocalsChanges(tracks));

  test('leaves the instruments', () => {
    expect(listAudibleKinds(removeVocals(BASE_TRACKS))).toEqual(
      INSTRUMENT_KINDS,
    );
  });

  test('keeps the back vocal once the vocals are split', () => {
    expect(listAudibleKinds(removeVocals(SPLIT_TRACKS))).toEqual([
      'back_vocal',
      ...INSTRUMENT_KINDS,
    ]);
  });

  test('silences the lead vocal in any mix', () => {
    fc.assert(
      fc.property(anyMix.map(removeVocals), tracks => {
        expect(listAudibleKinds(tracks)).not.toContain('vocals');
        expect(listAudibleKinds(tracks)).not.toContain('lead_vocal');
        expect(areVocalsRemoved(tracks)).toBe(true);
      }),
    );
  });

  test('is undone by Restore vocals', () => {
    const tracks = removeVocals(SPLIT_TRACKS);

    expect(isDefaultMix(tracks)).toBe(false);
    expect(
      isDefaultMix(applyTrackChanges(tracks, getRestoreVocalsChanges(tracks))),
    ).toBe(true);
  });
});

test('Restore vocals unmutes both children of vocals that were split while removed', () => {
  const tracks = applyTrackChanges(SPLIT_TRACKS, {
    vocals: { muted: true, showDetail: true },
    lead_vocal: { muted: true },
    back_vocal: { muted: true },
  });

  expect(
    listAudibleKinds(
      applyTrackChanges(tracks, getRestoreVocalsChanges(tracks)),
    ),
  ).toEqual(['lead_vocal', 'back_vocal', ...INSTRUMENT_KINDS]);
});

test.each([
  [{ vocals: { showDetail: true, solo: true } }, { solo: false }],
  [{ vocals: { showDetail: true, muted: true } }, { muted: false }],
  [{ back_vocal: { solo: true } }, { solo: true }],
  [{ back_vocal: { muted: true } }, { muted: false }],
  [{ lead_vocal: { muted: true } }, { muted: true }],
  [{ back_vocal: { volume: 0.5 } }, { volume: 0.75 }],
  [{ vocals: { showDetail: false, solo: true } }, { solo: true }],
])('split vocals with %j merge to %j', (changesById, expectedMix) => {
  const tracks = applyTrackChanges(SPLIT_TRACKS, {
    vocals: { showDetail: true },
    ...changesById,
  });

  expect(mergeChildMixes(tracks[0], tracks)).toMatchObject(expectedMix);
});

test('Reset mix resets every track, and leaves the same tracks visible', () => {
  fc.assert(
    fc.property(anyMix, tracks => {
      expect(
        applyTrackChanges(tracks, getResetMixChanges(tracks)),
      ).toMatchObject(
        tracks.map(({ showDetail }) => ({
          muted: false,
          solo: false,
          volume: 1,
          showDetail,
        })),
      );
    }),
  );
});

test.each([
  [-0.2, 0],
  [0.504, 0.5],
  [0.95, 0.95],
  [0.97, 1],
  [1.03, 1],
  [1.05, 1.05],
  [2, 1.5],
])('a fader dragged to %d rests at %d', (volume, expectedVolume) => {
  expect(applyDetent(volume)).toBe(expectedVolume);
});
