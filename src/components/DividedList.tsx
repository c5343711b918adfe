import { Children, type ReactNode } from 'react';
import { Column, Divider } from '../theme/primitives';

/** Draws a line under each child. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <Column>
      {Children.map(
        children,
        child =>
          child && (
            <>
              {child}
              <Divider />
            </>
          ),
      )}
    </Column>
  );
}
