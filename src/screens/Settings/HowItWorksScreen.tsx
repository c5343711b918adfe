import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Fill, Text } from '../../theme/primitives';
import { getTint, type ColorName } from '../../theme/themes';
import { RADII } from '../../theme/tokens';

const TOPICS: {
  icon: IconName;
  color: ColorName;
  title: string;
  text: string;
}[] = [
  {
    icon: 'tray-arrow-down',
    color: 'vocals',
    title: 'Add a song',
    text: 'Import audio or video of up to 20 minutes, or record a rehearsal.',
  },
  {
    icon: 'waveform',
    color: 'drums',
    title: 'Separate it',
    text: 'One tap gives you vocals, drums, bass, guitar, piano and the rest. Detail splits vocals, guitar and the rest further.',
  },
  {
    icon: 'tune',
    color: 'bass',
    title: 'Make your mix',
    text: 'Drag a coloured bar to set its volume. M mutes a track, and S plays it alone.',
  },
  {
    icon: 'repeat',
    color: 'guitar',
    title: 'Loop and slow down',
    text: 'Hold and drag on the waveform to mark A and B, and pinch to zoom. The speed trainer raises the tempo as the loop repeats.',
  },
  {
    icon: 'view-grid-outline',
    color: 'piano',
    title: 'Read the chords',
    text: 'Follow them as names or numbers, in any key, with or without a capo. Hold a beat to correct it.',
  },
  {
    icon: 'export-variant',
    color: 'other',
    title: 'Share it',
    text: 'Export single tracks, or your mix at the speed and pitch you hear.',
  },
];

export function HowItWorksScreen() {
  return (
    <ScrollScreen title="How it works">
      {TOPICS.map(({ icon, color, title, text }) => (
        <Topic key={title} accessible>
          <IconTile $color={color}>
            <Icon name={icon} color={color} size={26} />
          </IconTile>
          <Fill $gap={4}>
            <Text $size="heading" $weight="medium">
              {title}
            </Text>
            <Text $color="textSecondary">{text}</Text>
          </Fill>
        </Topic>
      ))}
      <Notice
        color="accent"
        icon="shield-check-outline"
        message="Your audio stays on this phone"
        detail="Partwise only goes online to check for and download detail models. Everything you change is saved as you go."
      />
    </ScrollScreen>
  );
}

const Topic = styled.View`
  flex-direction: row;
  align-items: flex-start;
  gap: 16px;
`;

const IconTile = styled.View<{ $color: ColorName }>`
  padding: 11px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme, $color }) => getTint(theme, $color)};
`;
