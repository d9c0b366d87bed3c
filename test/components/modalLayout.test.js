// On iOS, Paper nests a modal's surface in a second, content-sized view. A percentage `maxHeight`
// then clips the surface, and `flex` does not reach it. Jest's window is 1334 points high.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { BottomSheet } from '../../src/components/BottomSheet';
import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { PhotoViewer } from '../../src/components/photos/PhotoViewer';
import { renderComponent } from '../support/renderComponent';

it.each([
  ['BottomSheet', BottomSheet, 1174],
  ['ConfirmDialog', ConfirmDialog, 1134],
])('limits the height of %s in points', async (name, Modal, expectedMaxHeight) => {
  await renderComponent(<Modal isVisible title="Title" />);

  const { maxHeight } = screen.getByTestId('modal-surface').props.style;
  expect(Math.round(maxHeight)).toBe(expectedMaxHeight);
});

it('fills the window with the surface of PhotoViewer', async () => {
  await renderComponent(<PhotoViewer isVisible photoId="photo-1" />);

  expect(screen.getByTestId('modal-surface')).toHaveStyle(
    Platform.select({ ios: { flex: 1 }, android: { height: '100%' } }),
  );
});
