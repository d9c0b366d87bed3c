import { renderAsync } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import '../../src/locales';
import { ModalHost } from '../../src/components/ModalPortal';
import { paperTheme } from '../../src/constants/theme';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { TestDateTimePicker } from './TestDateTimePicker';

const SERVICES = { apiUrl: 'https://api.example.org', DateTimePicker: TestDateTimePicker };

function Providers({ children }) {
  return (
    <ServicesProvider services={SERVICES}>
      <PaperProvider theme={paperTheme}>
        <ModalHost>{children}</ModalHost>
      </PaperProvider>
    </ServicesProvider>
  );
}

/** Renders an `element` that needs no session and no navigator. */
export function renderComponent(element) {
  return renderAsync(element, { wrapper: Providers });
}
