import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from 'styled-components/native';

type SpinnerProps = Pick<ActivityIndicatorProps, 'size'> & {
  'aria-label': string;
};

export function Spinner(props: SpinnerProps) {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      color={useTheme().colors.accent}
      {...props}
    />
  );
}
