import { Notice } from '../../components/Notice';
import { useTakeStore } from '../../state/StoresContext';
import type { StopReason } from '../../state/takeStore';

const STOP_NOTICES: Record<
  Exclude<StopReason, 'user'>,
  { message: string; detail: string }
> = {
  interruption: {
    message: 'Recording was interrupted',
    detail: 'Everything up to that point is kept.',
  },
  durationLimit: {
    message: 'You reached the 20-minute limit',
    detail: 'The whole take is kept.',
  },
};

/** Explains a failure, or a stop that the user did not ask for. */
export function TakeNotice() {
  const error = useTakeStore(state => state.error);
  const stopReason = useTakeStore(state => state.stopReason);
  if (error !== null) {
    return <Notice message={error.message} detail={error.detail} />;
  }
  if (stopReason === null || stopReason === 'user') {
    return null;
  }
  return <Notice color="warning" {...STOP_NOTICES[stopReason]} />;
}
