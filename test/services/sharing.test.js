import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createSharing } from '../../src/services/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { html: '<p>Report</p>', fileName: 'report.pdf' };
const CSV = { text: 'date,food', fileName: 'meals.csv', mimeType: 'text/csv' };

function getPrintedFile() {
  return new File(Paths.cache, 'printed.pdf');
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

/** Resolves with the name, content and type of the file while the share sheet was open. */
function getSharedSnapshot() {
  return shareAsync.mock.results.at(-1).value;
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    getPrintedFile().write(html);
    return { uri: getPrintedFile().uri };
  });
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    return { fileName: file.name, text: await file.text(), mimeType };
  });
});

afterEach(() => jest.restoreAllMocks());

describe('createSharing', () => {
  it('passes a message to the share sheet', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});

    await createSharing().shareMessage('K7PM-4XWD');

    expect(shareSpy).toHaveBeenCalledWith({ message: 'K7PM-4XWD' });
  });

  it('shares the printed HTML under fileName', async () => {
    await createSharing().sharePdf(PDF);

    expect(await getSharedSnapshot()).toEqual({
      fileName: 'report.pdf',
      text: '<p>Report</p>',
      mimeType: 'application/pdf',
    });
  });

  it('shares text as a file', async () => {
    await createSharing().shareTextFile(CSV);

    expect(await getSharedSnapshot()).toEqual(CSV);
  });

  it('leaves no copy of a PDF on iOS once the share sheet closes', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createSharing().sharePdf(PDF);

    expect([getPrintedFile().exists, getSharedFile().exists]).toEqual([false, false]);
  });

  it('deletes the file when sharing fails', async () => {
    shareAsync.mockRejectedValue(new Error('share sheet unavailable'));

    await expect(createSharing().shareTextFile(CSV)).rejects.toThrow('share sheet unavailable');
    jest.runAllTimers();

    expect(getSharedFile().exists).toBe(false);
  });

  it.each([
    [299_999, true],
    [300_000, false],
  ])(
    'keeps the file on Android for 5 minutes: after %i ms, exists is %s',
    async (delayMs, expected) => {
      jest.replaceProperty(Platform, 'OS', 'android');

      await createSharing().shareTextFile(CSV);
      jest.advanceTimersByTime(delayMs);

      expect(getSharedFile().exists).toBe(expected);
    },
  );

  it('deletes a file that an earlier launch left behind', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createSharing().shareTextFile(CSV);

    createSharing();

    expect(getSharedFile().exists).toBe(false);
  });
});
