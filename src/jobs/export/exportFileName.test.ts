import fc from 'fast-check';
import { createExportFileName } from './exportFileName';

test.each([
  ['Hydrogen', 'Hydrogen - Bass.m4a'],
  ['AC/DC: Live?', 'AC DC Live - Bass.m4a'],
  ['100% Café #1 🎸', '100% Café #1 🎸 - Bass.m4a'],
  ['../../secret', 'secret - Bass.m4a'],
  ['???', 'Untitled - Bass.m4a'],
])('the title %j gives %j', (title, expected) => {
  expect(createExportFileName(title, 'Bass', 'm4a')).toBe(expected);
});

test('a long title is shortened, and the label and extension remain', () => {
  const name = createExportFileName('🎸'.repeat(120), 'Bass', 'm4a');

  expect(name).toBe(`${'🎸'.repeat(61)} - Bass.m4a`);
});

test('any title and loop name give one visible path segment of at most 255 bytes', () => {
  const createTextArbitrary = maxLength =>
    fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 1 }),
        fc.constantFrom(...'./\\: \n'),
      ),
      maxLength,
      size: 'max',
    });

  fc.assert(
    fc.property(
      createTextArbitrary(240),
      createTextArbitrary(40),
      (title, loopName) => {
        const name = createExportFileName(title, `Bass - ${loopName}`, 'wav');

        expect(name).toMatch(/^[^./\\:\s][^/\\:\n]* - Bass[^/\\:\n]*\.wav$/);
        expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
      },
    ),
  );
});
