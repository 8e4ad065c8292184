import type { MediaStore } from '@/services/media-store/mediaStore';

export interface FakeMediaStore extends MediaStore {
  /** Maps each stored media id to the URI that was uploaded. */
  objects: Map<string, string>;
  /** While it is set, every call rejects with it. */
  failure: Error | null;
}

export function createFakeMediaStore(): FakeMediaStore {
  let urlCount = 0;

  const store: FakeMediaStore = {
    objects: new Map(),
    failure: null,

    async upload({ mediaId, uri }, onProgress) {
      if (store.failure) throw store.failure;
      if (!store.objects.has(mediaId)) store.objects.set(mediaId, uri);
      onProgress(1);
    },

    async getUrl(mediaId) {
      if (store.failure) throw store.failure;
      return `https://media.example/${mediaId}?signature=${++urlCount}`;
    },

    async remove(mediaId) {
      if (store.failure) throw store.failure;
      store.objects.delete(mediaId);
    },
  };
  return store;
}
