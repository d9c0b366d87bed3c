import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { colors, fontFamilies, radii, spacing } from '../../src/constants/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for @react-native-community/datetimepicker, which renders nothing in a browser. */
export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onValueChange,
}) {
  const inputFormat = INPUT_FORMATS[mode];

  function handleChange(event) {
    if (event.target.validity.valid) {
      onValueChange(event, parse(event.target.value, inputFormat, value));
    }
  }

  return (
    <input
      required
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      style={inputStyle}
      onChange={handleChange}
    />
  );
}

const inputStyle = {
  padding: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.field,
  color: colors.text,
  font: `18px ${fontFamilies.medium}`,
};
