import styled from 'styled-components/native';
import { Touchable } from '../../components/Touchable';

interface RecordButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onPress?(): void;
}

export function RecordButton({
  isRecording,
  disabled,
  onPress,
}: RecordButtonProps) {
  return (
    <Ring
      aria-label={isRecording ? 'Stop recording' : 'Start recording'}
      disabled={disabled}
      onPress={onPress}
    >
      {isRecording ? <StopMark /> : <RecordMark />}
    </Ring>
  );
}

const Ring = styled(Touchable)`
  align-self: center;
  align-items: center;
  justify-content: center;
  width: 84px;
  height: 84px;
  border-width: 3px;
  border-radius: 42px;
  border-color: ${({ theme }) => theme.colors.textPrimary};
`;

const RecordMark = styled.View`
  width: 66px;
  height: 66px;
  border-radius: 33px;
  background-color: ${({ theme }) => theme.colors.danger};
`;

const StopMark = styled(RecordMark)`
  width: 32px;
  height: 32px;
  border-radius: 6px;
`;
