import { renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TabBar } from '../../src/navigation/TabBar';

it("has the role that the platform's screen reader announces as a tab bar", async () => {
  await renderAsync(<TabBar state={{ routes: [] }} insets={{ bottom: 0 }} />);

  const { role, accessibilityRole } = screen.root.props;
  expect({ role, accessibilityRole }).toEqual(
    Platform.select({ ios: { accessibilityRole: 'tabbar' }, android: { role: 'tablist' } }),
  );
});
