import type { BaseTrackKind } from '../domain/tracks';

export type ColorName =
  | 'background'
  | 'panel'
  | 'field'
  | 'border'
  | 'textPrimary'
  | 'textSecondary'
  | 'accent'
  | 'onAccent'
  | 'danger'
  | 'warning'
  | 'success'
  | 'inactive'
  | 'backdrop'
  | BaseTrackKind;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#000000',
    panel: '#16191A',
    field: '#232829',
    border: '#313738',
    textPrimary: '#F4F7F7',
    textSecondary: '#9AA6A7',
    accent: '#6DBFC1',
    onAccent: '#04191A',
    danger: '#F07575',
    warning: '#E5B23C',
    success: '#62C58A',
    inactive: '#5C6465',
    backdrop: '#000000A6',
    vocals: '#C79BF2',
    drums: '#F2936B',
    bass: '#8497FF',
    guitar: '#E5C15A',
    piano: '#5FC9E0',
    other: '#7FCB8F',
  },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#FFFFFF',
    panel: '#EFF3F3',
    field: '#E1E8E8',
    border: '#CBD5D5',
    textPrimary: '#0D1414',
    textSecondary: '#556364',
    accent: '#23707A',
    onAccent: '#FFFFFF',
    danger: '#B3261E',
    warning: '#8A6100',
    success: '#1E7544',
    inactive: '#8A9495',
    backdrop: '#0D141473',
    vocals: '#7D3FBF',
    drums: '#B8491A',
    bass: '#3F51D1',
    guitar: '#8A6A00',
    piano: '#0B7289',
    other: '#2A7A3F',
  },
};

/** Returns a six-digit hexadecimal `color` with an alpha channel of `opacity`. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Returns a faint background on which text in the same colour keeps a contrast of 4.5:1. */
export function getTint(theme: Theme, color: ColorName): string {
  return applyOpacity(theme.colors[color], theme.isDark ? 0.16 : 0.07);
}
