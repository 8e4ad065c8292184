import type { PdfViewProps } from '@/services/pdf-view/pdfView';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  Image,
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { loadPdfJs } from './loadPdfJs';

const PAGE_WIDTH_PX = 1400;

interface PageImage {
  uri: string;
  aspectRatio: number;
}

async function renderPages(uri: string): Promise<PageImage[]> {
  const { getDocument } = await loadPdfJs();
  const pdf = await getDocument({ data: await (await fetch(uri)).arrayBuffer() }).promise;
  const pages: PageImage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: PAGE_WIDTH_PX / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
    await page.render({ canvasContext, viewport }).promise;
    pages.push({ uri: canvas.toDataURL(), aspectRatio: viewport.width / viewport.height });
  }
  await pdf.destroy();
  return pages;
}

/** Draws the pages with PDF.js, since react-native-pdf does not run in a browser. */
export function BrowserPdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<PageImage[]>([]);
  const handleError = useEffectEvent(onError);
  const showPages = useEffectEvent((renderedPages: PageImage[]) => {
    setPages(renderedPages);
    onPageChange(1, renderedPages.length);
  });

  useEffect(() => {
    renderPages(uri).then(showPages, handleError);
  }, [uri]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const scrollRange = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const scrollFraction = nativeEvent.contentOffset.y / Math.max(1, scrollRange);
    onPageChange(1 + Math.round(scrollFraction * (pages.length - 1)), pages.length);
  }

  return (
    <ScrollView
      tabIndex={0}
      onScroll={handleScroll}
      scrollEventThrottle={100}
      contentContainerStyle={styles.pages}
    >
      {pages.map((page, index) => (
        <Image
          key={index}
          accessibilityLabel={`Page ${index + 1}`}
          source={{ uri: page.uri }}
          style={{ width: '100%', aspectRatio: page.aspectRatio }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pages: { gap: 12 } });
