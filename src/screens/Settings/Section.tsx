import type { ReactNode } from 'react';
import { Column, SectionLabel } from '../../theme/primitives';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Column $gap={8}>
      <SectionLabel role="heading">{title}</SectionLabel>
      {children}
    </Column>
  );
}
