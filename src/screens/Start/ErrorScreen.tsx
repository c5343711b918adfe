import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState, type ErrorStateProps } from '../../components/ErrorState';
import { Screen } from '../../theme/primitives';

export function ErrorScreen(props: ErrorStateProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ErrorState {...props} />
    </Screen>
  );
}
