import { useMessageThreads } from '../../hooks/messages/useMessageThreads';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { ProfileChips } from '../ProfileChips';

export function ThreadSwitcher() {
  const { query, threads } = useMessageThreads();
  useRefetchOnFocus(query);

  return <ProfileChips threads={threads} />;
}
