import styled from 'styled-components/native';
import { Fill } from '../theme/primitives';
import { Spinner } from './Spinner';

/** Fills the space of content that is loading. `label` is for screen readers. */
export function LoadingState({ label }: { label: string }) {
  return (
    <Frame>
      <Spinner size="large" aria-label={label} />
    </Frame>
  );
}

const Frame = styled(Fill)`
  justify-content: center;
`;
