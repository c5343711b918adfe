import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useTakeStore } from '../../state/StoresContext';
import { SCREEN_MARGIN } from '../../theme/tokens';

/** Opens the Recorder, which saves or discards an audio or a video take in either mode. */
export function UnsavedTakeNotice() {
  const navigation = useNavigation();
  const hasUnsavedTake = useTakeStore(state => state.status === 'stopped');
  if (!hasUnsavedTake) {
    return null;
  }

  return (
    <Frame>
      <Notice color="warning" message="Your last recording isn’t saved">
        <Button
          label="Save or discard it"
          onPress={() =>
            navigation.navigate('Recorder', { mediaType: 'audio' })
          }
        />
      </Notice>
    </Frame>
  );
}

const Frame = styled.View`
  padding: 12px ${SCREEN_MARGIN}px 4px;
`;
