/** The document `users/{userId}/certificates/{id}`. */
export interface Certificate {
  id: string;
  childId: string;
  title: string;
  mediaId: string;
  sizeBytes: number;
  createdAt: number;
}
