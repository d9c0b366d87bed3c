function downloadFile({ text, fileName, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would hand to its share sheet. A PDF is downloaded as its HTML source. */
export const browserSharing = {
  shareMessage: async (text) =>
    downloadFile({ text, fileName: 'message.txt', mimeType: 'text/plain' }),
  sharePdf: async ({ html, fileName }) =>
    downloadFile({ text: html, fileName: `${fileName}.html`, mimeType: 'text/html' }),
  shareTextFile: async (file) => downloadFile(file),
};
