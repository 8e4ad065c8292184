import { getThreadId, type MessageContent, type ThreadKey } from '@domain/coaching';
import { useDraft } from '@/services/store';

const EMPTY_MESSAGE: MessageContent = { text: '', media: null };

export interface MessageDraft {
  content: MessageContent;
  save: (content: MessageContent) => void;
  clear: () => void;
}

export function useMessageDraft(key: ThreadKey): MessageDraft {
  const [content, save, clear] = useDraft({
    name: `coachingDraft/${getThreadId(key)}`,
    defaultValue: EMPTY_MESSAGE,
    childId: key.childId,
  });
  return { content, save, clear };
}
