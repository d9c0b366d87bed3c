import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeDialog } from '../../src/components/DateTimeDialog';
import { pickDateTime } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

function buildDialog({ onConfirm = jest.fn() } = {}) {
  const value = new Date(2026, 2, 4);
  return <DateTimeDialog mode="date" value={value} onConfirm={onConfirm} onDismiss={jest.fn()} />;
}

it('confirms the picked value', async () => {
  const onConfirm = jest.fn();
  await renderComponent(buildDialog({ onConfirm }));

  await pickDateTime(new Date(2026, 2, 1));

  expect(onConfirm.mock.calls).toEqual([[new Date(2026, 2, 1)]]);
});

if (Platform.OS === 'android') {
  it("keeps the picker's handlers across renders, because new ones reset its selection", async () => {
    await renderComponent(buildDialog());
    const { onValueChange, onDismiss } = screen.getByTestId('dateTimePicker').props;

    await screen.rerenderAsync(buildDialog());

    const { props } = screen.getByTestId('dateTimePicker');
    expect(props.onValueChange).toBe(onValueChange);
    expect(props.onDismiss).toBe(onDismiss);
  });
}
