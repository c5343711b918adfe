import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { Row } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';

export function RecorderHeader({
  isRecording = false,
}: {
  isRecording?: boolean;
}) {
  const closeScreen = useCloseScreen();
  return (
    <Frame>
      <Button variant="plain" label="Cancel" onPress={closeScreen} />
      {isRecording && <Badge icon="circle" color="danger" label="Recording" />}
    </Frame>
  );
}

const Frame = styled(Row)`
  justify-content: space-between;
  padding: 4px ${SCREEN_MARGIN}px 4px 2px;
`;
