import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const SHARE_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

const getOutputDirectory = () => new Directory(Paths.cache, 'statements');

function prepareOutputFile(fileName) {
  const outputDirectory = getOutputDirectory();
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, fileName);
}

/**
 * Creates the service that writes exports to the cache directory and shares them.
 * @returns {import('@/services/interfaces').Documents}
 */
export function createDocuments() {
  return {
    async createPdf({ html, fileName }) {
      // expo-print gives the file a random name, which the share sheet would show.
      const { uri } = await Print.printToFileAsync({ html, ...A4_SIZE_POINTS });
      const outputFile = prepareOutputFile(fileName);
      await new File(uri).move(outputFile, { overwrite: true });
      return outputFile.uri;
    },
    async createTextFile({ text, fileName }) {
      const outputFile = prepareOutputFile(fileName);
      outputFile.create({ overwrite: true });
      outputFile.write(text);
      return outputFile.uri;
    },
    share: ({ uri, format }) =>
      Sharing.shareAsync(uri, { ...SHARE_OPTIONS[format], dialogTitle: 'Share statement' }),
    async deleteAll() {
      // expo-print's directory holds a PDF if the app was terminated before moving it.
      [getOutputDirectory(), new Directory(Paths.cache, 'Print')]
        .filter((directory) => directory.exists)
        .forEach((directory) => directory.delete());
    },
  };
}
