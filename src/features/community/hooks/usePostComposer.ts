import { MAX_POST_LENGTH, postTextSchema, type CreatePostRequest, type Post } from '@domain/community';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteLocalMedia, moveLocalPhoto, uploadMedia, type LocalMedia } from '@/features/media';
import { createId } from '@/services/ids';
import { useSession } from '@/services/session';
import { useDraft } from '@/services/store';
import { showErrorToast, showToast } from '@/services/toast';
import { useRefreshPost } from './useCommunityQueries';

interface PostDraft {
  /** Chosen in advance, because the photo's media id contains it and a retry must reuse it. */
  postId: string;
  text: string;
  photo: LocalMedia | null;
}

interface PostComposer {
  draft: PostDraft;
  validationError: string | undefined;
  isSending: boolean;
  isShared: boolean;
  uploadFraction: number;
  changeText: (text: string) => void;
  changePhoto: (photo: LocalMedia | null) => void;
  submit: () => void;
}

/** False when `post` is an earlier version of `draft`, stored by a request whose response was lost. */
function isPostOfDraft(post: Post, draft: PostDraft): boolean {
  return post.text === draft.text.trim() && post.photoId === (draft.photo?.mediaId ?? null);
}

export function usePostComposer(): PostComposer {
  const { t } = useTranslation();
  const session = useSession();
  const refreshPost = useRefreshPost();
  const [emptyDraft] = useState<PostDraft>(() => ({ postId: createId(), text: '', photo: null }));
  const [draft, saveDraft, clearDraft] = useDraft({ name: 'drafts/post', defaultValue: emptyDraft });
  const [validationError, setValidationError] = useState<string>();
  const [uploadFraction, setUploadFraction] = useState(0);

  async function sendPost({ postId, text, photo }: PostDraft): Promise<Post> {
    if (photo) await uploadMedia(session, photo, setUploadFraction);
    const request: CreatePostRequest = { postId, text, photoId: photo?.mediaId };
    const post = await session.services.backend.callFunction<Post>('createPost', request);
    await refreshPost(postId);
    return post;
  }

  async function renewPostId({ text, photo }: PostDraft): Promise<void> {
    const postId = createId();
    const target = { purpose: 'post', userId: session.userId, postId } as const;
    saveDraft({ postId, text, photo: photo && (await moveLocalPhoto(session, photo, target)) });
  }

  const mutation = useMutation({
    mutationFn: sendPost,
    onSuccess: async (post, sentDraft) => {
      if (!isPostOfDraft(post, sentDraft)) {
        await renewPostId(sentDraft);
        return showToast(t('community.composer.earlierVersionShared'));
      }
      clearDraft();
      if (sentDraft.photo) void deleteLocalMedia(session, sentDraft.photo.mediaId);
      showToast(t('community.composer.shared'), 'success');
    },
    onError: (error) => showErrorToast(error, { mediaMissing: t('community.composer.photoMissing') }),
  });

  function discardPhoto({ mediaId }: LocalMedia): void {
    void deleteLocalMedia(session, mediaId);
    // A failed send may have uploaded it. If this fails too, the object goes with the post or the account.
    session.services.mediaStore.remove(mediaId).catch(() => undefined);
  }

  function changePhoto(photo: LocalMedia | null): void {
    if (draft.photo) discardPhoto(draft.photo);
    saveDraft({ ...draft, photo });
  }

  function changeText(text: string): void {
    saveDraft({ ...draft, text });
    setValidationError(undefined);
  }

  function submitPost(): void {
    if (postTextSchema.safeParse(draft.text).success) mutation.mutate(draft);
    else if (draft.text.trim() === '') setValidationError(t('community.composer.emptyText'));
    else setValidationError(t('community.composer.textTooLong', { limit: MAX_POST_LENGTH }));
  }

  const isSending = mutation.isPending;
  const isShared = mutation.isSuccess && isPostOfDraft(mutation.data, mutation.variables);
  return {
    draft,
    validationError,
    isSending,
    isShared,
    uploadFraction,
    changeText,
    changePhoto,
    submit: submitPost,
  };
}
