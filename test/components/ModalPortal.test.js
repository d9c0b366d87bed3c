import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';

import { ModalPortal } from '../../src/components/ModalPortal';
import { renderComponent } from '../support/renderComponent';

function ScreenWithModals({ visibleTitles }) {
  return (
    <>
      <Text>Background</Text>
      {['Menu', 'Dialog'].map((title) => (
        <ModalPortal key={title} isVisible={visibleTitles.includes(title)} title={title}>
          <Text>{title}</Text>
        </ModalPortal>
      ))}
    </>
  );
}

beforeEach(() => jest.clearAllMocks());

it('hides only the background from screen readers while a modal is visible', async () => {
  await renderComponent(<ScreenWithModals visibleTitles={['Menu']} />);

  expect(screen.queryByText('Background')).toBeNull();
  expect(screen.getByText('Menu')).toBeOnTheScreen();
});

it('keeps the background hidden when one of two modals closes', async () => {
  await renderComponent(<ScreenWithModals visibleTitles={['Menu', 'Dialog']} />);

  await screen.rerenderAsync(<ScreenWithModals visibleTitles={['Dialog']} />);

  expect(screen.queryByText('Background')).toBeNull();
});

it('exposes the background when a visible modal unmounts', async () => {
  await renderComponent(<ScreenWithModals visibleTitles={['Menu']} />);

  await screen.rerenderAsync(<Text>Background</Text>);

  expect(screen.getByText('Background')).toBeOnTheScreen();
});

it('announces the title of the visible modal', async () => {
  await renderComponent(<ScreenWithModals visibleTitles={['Menu']} />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Menu']]);
});

it('dismisses the keyboard when a modal opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderComponent(<ScreenWithModals visibleTitles={['Menu']} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
