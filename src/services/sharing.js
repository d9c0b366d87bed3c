import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const DIRECTORY_NAME = 'shared';
const ANDROID_DELETE_DELAY_MS = 5 * 60_000;

/** In points. Only iOS uses them; Android reads the document's `@page` rule. */
const PDF_MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

function deleteDirectory(directory) {
  try {
    directory.delete();
  } catch {
    // The directory does not exist, or else the next launch deletes it.
  }
}

/** Shares the temporary file that `writeFile(file)` fills, and then deletes it. */
async function shareTemporaryFile({ fileName, mimeType, writeFile }) {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    // iOS resolves once the receiver has finished. Android resolves on the chooser's activity
    // result, which can arrive before the receiver opens the file.
    if (Platform.OS === 'android') {
      setTimeout(() => deleteDirectory(directory), ANDROID_DELETE_DELAY_MS);
    } else {
      deleteDirectory(directory);
    }
  }
}

async function shareMessage(message) {
  await Share.share({ message });
}

function sharePdf({ html, fileName }) {
  async function writeFile(file) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS, textZoom: 100 });
    await new File(uri).move(file);
  }
  return shareTemporaryFile({ fileName, mimeType: 'application/pdf', writeFile });
}

function shareTextFile({ text, fileName, mimeType }) {
  return shareTemporaryFile({ fileName, mimeType, writeFile: (file) => file.write(text) });
}

/** The system share sheet. Creating it deletes the files that an earlier launch left behind. */
export function createSharing() {
  deleteDirectory(new Directory(Paths.cache, DIRECTORY_NAME));
  return { shareMessage, sharePdf, shareTextFile };
}
