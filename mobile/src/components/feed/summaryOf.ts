import { plural, tidyLine } from '@bwalo/core/rules/text';
import type { PostDraft } from '@/store/postDraftSlice';

const SUMMARY_LENGTH = 70;

/** Enough of an unsent post to know it by. */
export function summaryOf({ text, photoUrls }: PostDraft): string {
  const letters = [...tidyLine(text)];
  if (letters.length === 0) return plural(photoUrls.length, 'photo');
  return letters.slice(0, SUMMARY_LENGTH).join('') + (letters.length > SUMMARY_LENGTH ? '…' : '');
}
