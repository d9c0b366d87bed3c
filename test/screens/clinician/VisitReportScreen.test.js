import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createActiveProfile, createClinician } from '../../support/factories';
import { pickDateTime, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createTestServer, listRequests } from '../../support/testServer';
import { buildVisitReport } from '../../support/visitReportFactories';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderVisitReport() {
  const server = createTestServer();
  const user = createClinician(server);
  createActiveProfile(server, { clinicians: [user] });
  server.overrideRoute('GET /reports/visit', () => ({ status: 200, body: buildVisitReport() }));
  const app = await renderApp({ server, user });
  await pressButton(/^Maya, Child/);
  await pressButton('Visit report');
  await screen.findByText('Build a tower');
  return { server, ...app };
}

describe('VisitReportScreen', () => {
  it('requests the range from a picked start date', async () => {
    const { server } = await renderVisitReport();

    await pressButton('From Jan 7, 2027. Change');
    await pickDateTime(new Date(2026, 11, 20));

    expect(listRequests(server, 'GET /reports/visit').at(-1).query).toMatchObject({
      startDate: '2026-12-20',
      endDate: '2027-01-13',
    });
  });

  it('copies the paragraph', async () => {
    await renderVisitReport();

    await pressButton('Copy text');

    expect(setStringAsync.mock.lastCall[0]).toMatch(/^Family-reported data for Maya/);
  });

  it('omits the notes from the PDF when their checkbox is cleared', async () => {
    const { services } = await renderVisitReport();

    await pressControl('checkbox', /^Include 1 note/);
    await pressButton('Share PDF');

    expect(services.sharing.sharePdf.mock.lastCall[0].html).not.toContain('Stayed at the table.');
  });

  it('reports a failure to share the PDF', async () => {
    const { services } = await renderVisitReport();
    services.sharing.sharePdf.mockRejectedValue(new Error('disk full'));

    await pressButton('Share PDF');

    expect(await screen.findByText("We couldn't share that. Please try again.")).toBeOnTheScreen();
  });
});
