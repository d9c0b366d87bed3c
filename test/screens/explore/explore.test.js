import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Image } from 'react-native';

import { createProvider, createResource } from '../../support/exploreFactories';
import { createFamilyUser } from '../../support/factories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { createFamilyFixture, createTestServer } from '../../support/testServer';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true);
});

function renderVisitorApp({ resources = [], providers = [] }) {
  const server = createTestServer();
  resources.forEach((fields) => createResource(server, fields));
  providers.forEach((fields) => createProvider(server, fields));
  return renderApp({ server, user: createFamilyUser(server) });
}

describe('Resources', () => {
  it('filters articles by topic', async () => {
    await renderVisitorApp({
      resources: [
        { title: 'First visit', topic: 'Finding care' },
        { title: 'Tired at dinner', topic: 'Caregivers' },
      ],
    });

    await pressControl('radio', 'Caregivers');

    expect(screen.getByText('Tired at dinner')).toBeOnTheScreen();
    expect(screen.queryByText('First visit')).toBeNull();
  });

  it('opens an article of the second page after an offline restart', async () => {
    const resources = Array.from({ length: 101 }, (_, index) => ({
      title: `Article ${index}`,
      body: `Body ${index}`,
    }));
    const app = await renderVisitorApp({ resources });
    await screen.findByText('Article 0');
    await app.goOffline();
    await app.restartApp();

    fireEvent.press(await screen.findByText('Article 100'));

    expect(await screen.findByText('Body 100')).toBeOnTheScreen();
  });
});

describe('Article', () => {
  async function openArticle(body) {
    await renderVisitorApp({ resources: [{ title: 'First visit', body }] });
    fireEvent.press(await screen.findByText('First visit'));
  }

  it('exposes a markdown heading with the heading role', async () => {
    await openArticle('## What to bring');

    expect(await screen.findByRole('heading', { name: 'What to bring' })).toBeOnTheScreen();
  });

  it('numbers an ordered list from its start value', async () => {
    await openArticle('3. Call\n4. Visit');

    expect(await screen.findByText('4.')).toBeOnTheScreen();
  });

  it('opens an https link', async () => {
    await openArticle('See [the guide](HTTPS://example.org/Guide).');

    await pressControl('link', 'the guide');

    expect(Linking.openURL.mock.calls).toEqual([['https://example.org/Guide']]);
  });

  it('blocks a link with another scheme', async () => {
    await openArticle('See [the guide](http://example.org).');

    await pressControl('link', 'the guide');

    expect(await screen.findByText("Sideplate doesn't open this kind of link.")).toBeOnTheScreen();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('renders no remote image', async () => {
    await openArticle('Before\n\n![Plate](https://example.org/plate.png)');

    await screen.findByText('Before');

    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });
});

describe('Directory', () => {
  const HARBOR = { name: 'Harbor', specialties: ['Psychology'], region: 'Maine', telehealth: true };

  async function openDirectory(providers) {
    const app = await renderVisitorApp({ providers });
    await pressControl('tab', 'Directory');
    return app;
  }

  it('searches by name', async () => {
    await openDirectory([{ name: 'Willow' }, HARBOR]);

    await fillField('Search by name', ' harb ');

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
    expect(screen.getByText('Harbor')).toBeOnTheScreen();
  });

  it.each([
    ['Specialty: Any specialty', 'Psychology'],
    ['Region: Any region', 'Maine'],
  ])('filters with "%s" set to %s', async (filterName, value) => {
    await openDirectory([{ name: 'Willow' }, HARBOR]);

    await pressButton(filterName);
    await pressControl('radio', value);

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
    expect(screen.getByText('Harbor')).toBeOnTheScreen();
  });

  it('filters by telehealth', async () => {
    await openDirectory([{ name: 'Willow' }, HARBOR]);

    await pressControl('checkbox', 'Telehealth');

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
    expect(screen.getByText('Harbor')).toBeOnTheScreen();
  });

  it('shows the no-matches state when a filter excludes every provider', async () => {
    await openDirectory([{ telehealth: false }]);

    await pressControl('checkbox', 'Telehealth');

    expect(await screen.findByText('No practices match')).toBeOnTheScreen();
  });

  it('shows the empty state without filters when the directory is empty', async () => {
    await openDirectory([]);

    expect(await screen.findByText('No practices are listed yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search by name')).toBeNull();
  });

  it('restores the cached list when filters are cleared after an offline search', async () => {
    const app = await openDirectory([{ name: 'Willow' }]);
    await screen.findByText('Willow');
    await app.goOffline();
    await pressControl('checkbox', 'Telehealth');
    await screen.findByText("We couldn't load the directory");

    await pressButton('Clear filters');

    expect(await screen.findByText('Willow')).toBeOnTheScreen();
  });

  it.each([
    ['Call Willow Clinic', 'tel:2025550110'],
    ['Email Willow Clinic', 'mailto:willow@example.org'],
    ['Website of Willow Clinic', 'https://willow.example.org'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    await openDirectory([{ name: 'Willow Clinic' }]);

    await pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('omits the button of a missing contact', async () => {
    await openDirectory([{ name: 'Willow', phone: null }]);

    await screen.findByRole('button', { name: 'Email Willow' });

    expect(screen.queryByRole('button', { name: 'Call Willow' })).toBeNull();
  });

  it('shows the address when the device cannot open a link', async () => {
    Linking.openURL.mockRejectedValue(new Error('no activity handles the intent'));
    await openDirectory([{ name: 'Willow' }]);

    await pressButton('Email Willow');

    expect(await screen.findByText(/The address is willow@example.org/)).toBeOnTheScreen();
  });
});

describe('Explore tab of a connected family', () => {
  it.each([
    ['Resources', 'Who is on a feeding team'],
    ['Directory', 'Willow Clinic'],
  ])('shows the %s section', async (sectionName, expectedText) => {
    const { server, user } = createFamilyFixture();
    createResource(server);
    createProvider(server);
    await renderApp({ server, user });

    await pressControl('tab', 'Explore');
    await pressControl('radio', sectionName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
