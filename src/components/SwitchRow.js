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
          aria-label={title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
      {...rowProps}
    />
  );
}
