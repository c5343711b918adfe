import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { TrackKind } from '../domain/tracks';
import type { ColorName } from '../theme/themes';
import { Icon, type IconName } from './Icon';

const ICON_NAMES: Record<Exclude<TrackKind, 'drums'>, IconName> = {
  vocals: 'microphone-variant',
  bass: 'music-clef-bass',
  guitar: 'guitar-electric',
  piano: 'piano',
  other: 'music-note',
  lead_vocal: 'account-voice',
  back_vocal: 'account-group',
  lead_guitar: 'guitar-pick',
  acoustic_guitar: 'guitar-acoustic',
  strings: 'violin',
  synth: 'sawtooth-wave',
  brass: 'trumpet',
  sax: 'saxophone',
  remaining_other: 'music-note',
};

interface TrackIconProps {
  kind: TrackKind;
  /** A detail track takes its parent's colour. */
  color: ColorName;
  size?: number;
}

export function TrackIcon({ kind, color, size = 22 }: TrackIconProps) {
  const { colors } = useTheme();
  if (kind !== 'drums') {
    return <Icon name={ICON_NAMES[kind]} color={color} size={size} />;
  }

  // Material Design Icons has no drum.
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
      >
        <Ellipse cx={12} cy={11} rx={9} ry={3.5} />
        <Path d="M3 11v7c0 1.9 4 3.5 9 3.5s9-1.6 9-3.5v-7M8 14.5v6.5M16 14.5v6.5M4 2.5l6 8M20 2.5l-6 8" />
      </G>
    </Svg>
  );
}
