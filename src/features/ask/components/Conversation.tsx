import type { Question } from '@domain/ask';
import { useRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { listContentStyle, MessageBubble, spacing, Stack } from '@/design-system';
import { AnswerCard, PendingAnswerCard } from './AnswerCard';
import { CoachingLink } from './CoachingLink';
import { Suggestions } from './Suggestions';

interface ConversationProps {
  /** Oldest first. */
  questions: Question[];
  pendingText: string | null;
  onSelectSuggestion: (text: string) => void;
}

export function Conversation({
  questions,
  pendingText,
  onSelectSuggestion,
}: ConversationProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const latestQuestion = pendingText === null ? questions[questions.length - 1] : undefined;

  /** An answer can be taller than the screen, so the view shows where it begins and not its end. */
  function scrollToExchange({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - spacing.xs;
    // The content size follows the layout, and limits how far the view can scroll.
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ y }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContentStyle}
    >
      {questions.length === 0 && pendingText === null && <Suggestions onSelect={onSelectSuggestion} />}
      {questions.map((question) => (
        <Stack
          key={question.id}
          gap="md"
          onLayout={question === latestQuestion ? scrollToExchange : undefined}
        >
          <MessageBubble isOwn text={question.text} />
          <AnswerCard answer={question} />
        </Stack>
      ))}
      {latestQuestion && <CoachingLink question={latestQuestion} />}
      {pendingText !== null && (
        <Stack gap="md" onLayout={scrollToExchange}>
          <MessageBubble isOwn text={pendingText} />
          <PendingAnswerCard />
        </Stack>
      )}
    </ScrollView>
  );
}
