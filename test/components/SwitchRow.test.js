import { screen } from '@testing-library/react-native';

import { SwitchRow } from '../../src/components/SwitchRow';
import { renderComponent } from '../support/renderComponent';

it('labels the switch through the prop that the native view reads', async () => {
  await renderComponent(<SwitchRow isOn title="App lock" onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'App lock');
});
