import { View } from 'react-native';

/** Pick a value with `fireEvent(screen.getByTestId('dateTimePicker'), 'valueChange', {}, date)`. */
export function TestDateTimePicker(props) {
  return <View testID="dateTimePicker" {...props} />;
}
