import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

/** A ListRow whose trailing control is the platform's switch. */
export function SwitchRow({ title, isOn, isDisabled = false, onChange, ...rowProps }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessible
          // The native Switch ignores `aria-label`.
          accessibilityLabel={title}
          value={isOn}
          disabled={isDisabled}
          style={styles.switch}
          onValueChange={onChange}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // The default on iOS is `flex-start`.
  switch: { alignSelf: 'center' },
});
