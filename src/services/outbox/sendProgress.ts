import { create } from 'zustand';

const useSendProgressStore = create<Record<string, number | undefined>>(() => ({}));

export function setSendProgress(documentId: string, fraction: number | undefined): void {
  useSendProgressStore.setState({ [documentId]: fraction });
}

/** Returns the fraction that the document's operation last reported, or undefined when it is not being sent. */
export function useSendProgress(documentId: string): number | undefined {
  return useSendProgressStore((fractions) => fractions[documentId]);
}
