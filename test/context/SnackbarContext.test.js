import { screen, within } from '@testing-library/react-native';

import { Button } from '../../src/components/Button';
import { SnackbarProvider, useSnackbar } from '../../src/context/SnackbarContext';
import { pressButton } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

jest.mock('react-native-keyboard-controller', () => {
  const { View } = jest.requireActual('react-native');
  return { KeyboardStickyView: (props) => <View testID="keyboardStickyView" {...props} /> };
});

function ResendButton() {
  const showSnackbar = useSnackbar();
  return <Button label="Resend" onPress={() => showSnackbar('Code sent')} />;
}

it('shows the message above the keyboard', async () => {
  await renderComponent(
    <SnackbarProvider>
      <ResendButton />
    </SnackbarProvider>,
  );

  await pressButton('Resend');

  expect(within(screen.getByTestId('keyboardStickyView')).getByText('Code sent')).toBeOnTheScreen();
});
