import { z } from 'zod';
import { RecordCollection } from '@/storage/record-collection';

const savedImageSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  title: z.string(),
  createdAt: z.iso.datetime(),
});

export type SavedImage = z.infer<typeof savedImageSchema>;

export const savedImageCollection = new RecordCollection({
  name: 'saved-images',
  scope: 'owner',
  schema: savedImageSchema,
  getFileNames: (image) => [image.fileName],
});
