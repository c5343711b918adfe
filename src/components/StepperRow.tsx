import type { ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { ListRow } from './ListRow';
import { Stepper } from './Stepper';

/** At the default text size. A common width aligns the buttons of adjacent rows. */
const VALUE_WIDTH = 72;

type StepperRowProps = Omit<ComponentProps<typeof Stepper>, 'name'> & {
  title: string;
};

export function StepperRow({ title, ...stepperProps }: StepperRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <ListRow
      title={title}
      trailing={
        <View
          style={{ minWidth: 2 * MIN_TOUCH_SIZE + VALUE_WIDTH * fontScale }}
        >
          <Stepper name={title.toLowerCase()} {...stepperProps} />
        </View>
      }
    />
  );
}
