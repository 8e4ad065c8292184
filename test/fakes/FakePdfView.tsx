import type { PdfViewProps } from '@/services/pdf-view/pdfView';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

/** Shows the uri. A test reports a page or a failure with `fireEvent(view, 'pageChange' | 'error', …)`. */
export function FakePdfView({ uri }: PdfViewProps): ReactElement {
  return <Text testID="pdf-view">{uri}</Text>;
}
