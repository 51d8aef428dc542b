import { MAX_SHORT_TEXT_LENGTH } from '@/constants/text-limits';

export const OWN_NAME_FIELD_PROPS = {
  icon: 'person',
  autoComplete: 'name',
  autoCapitalize: 'words',
  enterKeyHint: 'done',
  maxLength: MAX_SHORT_TEXT_LENGTH,
} as const;
