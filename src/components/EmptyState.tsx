import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, Text } from '../theme/primitives';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  description?: string;
  /** The controls that lead out of the state. */
  children?: ReactNode;
}

/** Fills the space of absent content, and says what to do next. */
export function EmptyState({
  illustration,
  title,
  description,
  children,
}: EmptyStateProps) {
  return (
    <Frame $gap={24}>
      <Illustration>{illustration}</Illustration>
      <Column $gap={12}>
        <Text role="heading" $size="title" $weight="medium" $align="center">
          {title}
        </Text>
        {description !== undefined && (
          <Description $color="textSecondary" $align="center">
            {description}
          </Description>
        )}
      </Column>
      {children}
    </Frame>
  );
}

const Frame = styled(Column)`
  flex-grow: 1;
  justify-content: center;
  padding: 24px 32px;
`;

const Illustration = styled.View`
  align-items: center;
`;

const Description = styled(Text)`
  line-height: 23px;
`;
