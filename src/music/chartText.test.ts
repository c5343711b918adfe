import { createChart } from '../../dev/testing/charts';
import { createProject } from '../domain/project';
import { formatChartText } from './chartText';

test('the chart lists the displayed chords, four bars to a line', () => {
  const project = createProject({
    title: 'Harbor Lights',
    originalKey: 'A major',
    capo: 2,
  });
  const beats = createChart('E A A A A A A D D F#:min F#:min E/G# E/G# A', 4);

  expect(formatChartText(project, beats).split('\n')).toEqual([
    'Harbor Lights',
    'Key A major · Capo 2 · 120 BPM · 4/4',
    '',
    '| D | G . . . | G . C . | Em . D/F# . |',
    '| G |',
  ]);
});
