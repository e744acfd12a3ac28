import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileToShare } from '../files/files';
import { A4, MARGIN, withPageRule, withWebKitScale } from './paper';

/** Prints the page to an A4 PDF of that name, and opens the share sheet. */
export async function sharePdf(fileName: string, html: string): Promise<void> {
  const printed = await printToFileAsync(
    Platform.OS === 'ios'
      ? {
          ...A4,
          html: withWebKitScale(html),
          margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
        }
      : // Without `textZoom`, the phone's font size would change the layout on paper.
        { ...A4, html: withPageRule(html), textZoom: 100 },
  );
  const file = fileToShare(fileName);
  await new File(printed.uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
