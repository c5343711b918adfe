import styled from 'styled-components/native';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  'aria-label': string;
}

export function ProgressBar({
  progress,
  'aria-label': label,
}: ProgressBarProps) {
  const percent = Math.round(progress * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Indicator style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  height: 6px;
  border-radius: 3px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Indicator = styled.View`
  height: 100%;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
