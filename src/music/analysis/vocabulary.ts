/**
 * Class indices of the model's outputs, as in training's `harmony/vocabulary.py`:
 * chord = 12 * quality + root, bass = pitch class, key = 12 * isMinor + tonic.
 * The last chord class and the last bass class mean none.
 */
import { CHORD_QUALITIES } from '../../domain/chords';
import { listKeys, PITCH_CLASS_COUNT } from '../keys';

export const NO_CHORD_INDEX = PITCH_CLASS_COUNT * CHORD_QUALITIES.indexOf('N');
export const NO_BASS_INDEX = PITCH_CLASS_COUNT;
export const KEY_NAMES = [...listKeys('major'), ...listKeys('minor')];
