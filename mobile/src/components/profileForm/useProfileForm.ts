import { club } from '@bwalo/core/api/clubs';
import { typed } from '@bwalo/core/api/fields';
import { profileInput } from '@bwalo/core/api/me';
import { parseLevel } from '@bwalo/core/rules/level';
import { tidyLine } from '@bwalo/core/rules/text';
import { z } from 'zod';
import { useZodForm } from '@/hooks/useZodForm';

const schema = profileInput
  .omit({ clubId: true })
  .extend({
    birthYear: z
      .string()
      .transform((text) => Number(tidyLine(text)))
      .pipe(profileInput.shape.birthYear),
    level: typed(parseLevel),
    club: club.nullable(),
  })
  .transform(({ club: homeClub, ...profile }) => ({ ...profile, clubId: homeClub?.id ?? null }));

export type ProfileDraft = z.input<typeof schema>;

export const useProfileForm = (draft: Partial<ProfileDraft>) => useZodForm(schema, draft);
export type ProfileForm = ReturnType<typeof useProfileForm>;
