import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Column, Text } from '../theme/primitives';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  description?: string;
  /** The controls that lead out of the state. */
  children?: ReactNode;
}

/** Fills the space of absent content, and says what to do next. It scrolls if it must. */
export function EmptyState({
  illustration,
  title,
  description,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 24,
    paddingVertical: 24,
    paddingHorizontal: 32,
  },
});

const Illustration = styled.View`
  align-items: center;
`;

const Description = styled(Text)`
  line-height: 23px;
`;
