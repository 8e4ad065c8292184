export interface PdfViewProps {
  /** A file on the device. */
  uri: string;
  /** Called once the document is shown and whenever another page scrolls into view. Pages count from 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (error: unknown) => void;
}
