import { z } from 'zod';

import type { LocalFile } from '@/adapters/files';
import type { FileRead } from '@/api/generated';

/** A form's receipt or document: a file on the phone until it is uploaded, then the server's. */
export type FormAttachment = LocalFile | FileRead;

const localFileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

const uploadedFileSchema = z.object({
  key: z.string(),
  name: z.string(),
  contentType: z.string(),
  sizeBytes: z.number(),
});

export const attachmentSchema = z.union([localFileSchema, uploadedFileSchema]).nullable();

export function isUploaded(attachment: FormAttachment): attachment is FileRead {
  return 'key' in attachment;
}

export function getAttachmentKey(attachment: FormAttachment | null): string | null {
  return attachment && isUploaded(attachment) ? attachment.key : null;
}
