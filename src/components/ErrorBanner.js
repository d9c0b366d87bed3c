import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Banner } from './Banner';

/** Reports an unsuccessful save or action. Renders nothing without a `message`. */
export function ErrorBanner({ message }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert">
      <Banner icon="error-outline" tone="accent" message={message} />
    </View>
  );
}
