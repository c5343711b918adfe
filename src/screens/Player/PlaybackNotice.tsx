import { Notice } from '../../components/Notice';
import { usePlaybackStore } from '../../state/StoresContext';

export function PlaybackNotice() {
  const error = usePlaybackStore(state => state.error);
  return error && <Notice message={error.message} detail={error.detail} />;
}
