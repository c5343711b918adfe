import styled from 'styled-components/native';
import { Logo } from '../../components/Logo';
import { Screen } from '../../theme/primitives';

/** Matches the native splash screen. */
export function LoadingScreen() {
  return (
    <CenteredScreen
      accessible
      role="progressbar"
      aria-label="Loading your library"
    >
      <Logo width={128} />
    </CenteredScreen>
  );
}

const CenteredScreen = styled(Screen)`
  align-items: center;
  justify-content: center;
`;
