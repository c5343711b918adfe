import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_THEME, getTint, LIGHT_THEME } from './themes';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'danger',
  'warning',
  'success',
];

function compositeColor(foreground, background) {
  const top = colord(foreground).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = name => top[name] * top.a + bottom[name] * (1 - top.a);
  return { r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') };
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (_name, theme) => {
  const { colors } = theme;

  test.each(TEXT_COLORS)('%s text is legible on a panel', name => {
    expect(colord(colors[name]).contrast(colors.panel)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(TEXT_COLORS)('%s text is legible on its own tint', name => {
    const tint = compositeColor(getTint(theme, name), colors.panel);

    expect(colord(colors[name]).contrast(tint)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('a primary button is legible', () => {
    expect(
      colord(colors.onAccent).contrast(colors.accent),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
