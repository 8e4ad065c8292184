import {
  commentTextSchema,
  MAX_COMMENT_LENGTH,
  type CreateCommentRequest,
  type PostComment,
} from '@domain/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '@/design-system';
import { createId } from '@/services/ids';
import { useDraft } from '@/services/store';
import { useContributionMutation } from '../hooks/useContributionMutation';

interface CommentComposerProps {
  postId: string;
  onSent: (comment: PostComment) => void;
}

export function CommentComposer({ postId, onSent }: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const [text, saveDraft, clearDraft] = useDraft({ name: `drafts/comment/${postId}`, defaultValue: '' });
  const [validationError, setValidationError] = useState<string>();
  const mutation = useContributionMutation<CreateCommentRequest, PostComment>('createComment', (request) => {
    // The member may have begun the next comment meanwhile.
    if (request.text === text) clearDraft();
  });

  function sendComment(): void {
    if (!commentTextSchema.safeParse(text).success) {
      const tooLong = t('community.post.textTooLong', { limit: MAX_COMMENT_LENGTH });
      return setValidationError(text.trim() ? tooLong : t('community.post.emptyText'));
    }
    // A failed request may have reached the server. With the same id, the retry adds no second comment.
    const isRetry = mutation.isError && mutation.variables.text === text;
    mutation.mutate(
      { postId, commentId: isRetry ? mutation.variables.commentId : createId(), text },
      { onSuccess: onSent },
    );
  }

  function changeText(newText: string): void {
    saveDraft(newText);
    setValidationError(undefined);
  }

  return (
    <MessageComposer
      value={text}
      onChangeText={changeText}
      onSend={sendComment}
      placeholder={t('community.post.placeholder')}
      sendLabel={t('community.post.send')}
      characterLimit={MAX_COMMENT_LENGTH}
      error={validationError}
      isSending={mutation.isPending}
    />
  );
}
