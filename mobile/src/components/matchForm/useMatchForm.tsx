import type { MatchSummary } from '@bwalo/core/api/matches';
import { formatKwacha } from '@bwalo/core/rules/kwacha';
import { firstName } from '@bwalo/core/rules/text';
import { formatDayTime } from '@bwalo/core/rules/time';
import { randomUUID } from 'expo-crypto';
import { effectsOfEdit } from '@/components/matches/effectsOnMoney';
import { MoneyEffects } from '@/components/matches/MoneyEffects';
import { useAddMatch, useEditMatch, useMatch } from '@/hooks/api/matches';
import { useMe } from '@/hooks/api/me';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/screens';
import type { ApiError } from '@/services/http';
import { useConfirm } from '@/shared/Confirm';
import {
  draftOf,
  FORM_FIELDS,
  type Lineup,
  lineupOf,
  type MatchDraft,
  type MatchFields,
  matchFormSchema,
  toInvitees,
} from './matchDraft';

/** Only what differs is sent, so that an edit that waited offline doesn't undo others' changes. */
const differences = (before: MatchFields, after: MatchFields): Partial<MatchFields> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof MatchFields]),
    ),
  );

export function useMatchForm({ route, navigation }: ScreenProps<'MatchForm'>, initial: MatchDraft) {
  const { editing, replaces } = route.params ?? {};
  const me = useMe();
  const form = useZodForm(matchFormSchema, initial);
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const confirm = useConfirm();
  const add = useAddMatch();
  const edit = useEditMatch();
  const latest = useMatch(editing ? { id: editing.id } : null).data;

  function queueOptions(fields: MatchFields) {
    const draft = structuredClone(form.getValues());
    return {
      title: `${editing ? 'Changes to your match' : 'Match'} at ${draft.club?.name}`,
      detail: `${formatDayTime(fields.start)} · ${formatKwacha(fields.costMwk)}`,
      form: { screen: 'MatchForm', params: { draft, editing } },
      replaces,
      done: editing ? 'Changes saved' : 'Match saved',
      onError: (error: ApiError) => form.showError(error, FORM_FIELDS),
    };
  }

  /** Someone may join an open match while its form is up, and a new line-up would unseat them. */
  async function mayUnseatNewcomers(match: MatchSummary, lineup: Lineup) {
    const known = [...match.players, ...lineup].map((player) => player?.userId);
    const newcomers = latest?.players.filter(({ userId }) => userId && !known.includes(userId));
    return (
      !newcomers?.length ||
      confirm({
        title: `${newcomers.map(({ name }) => firstName(name)).join(' and ')} just joined`,
        message: 'Saving these players takes them out of the match.',
        action: 'Save anyway',
        isDestructive: true,
      })
    );
  }

  async function saveChanges(match: MatchSummary, fields: MatchFields) {
    const changes = differences(matchFormSchema.parse(draftOf(match, me.id)), fields);
    const current = latest ?? match;
    const lineup = changes.players ? form.getValues('lineup') : lineupOf(current, me.id);
    if (!(await mayUnseatNewcomers(match, lineup))) return undefined;
    const effects = effectsOfEdit(current, { ...fields, players: toInvitees(lineup) }, lineup);
    const isSure =
      !effects.some(({ isChanged }) => isChanged) ||
      (await confirm({
        title: 'This changes the money',
        content: <MoneyEffects effects={effects} />,
        action: 'Confirm changes',
      }));
    if (!isSure) return undefined;
    return edit.run({ id: match.id, ...changes }, queueOptions(fields));
  }

  const save = form.submit(async (fields) => {
    const saved = await (editing
      ? saveChanges(editing, fields)
      : add.run({ id: randomUUID(), ...fields }, queueOptions(fields)));
    if (!saved) return;
    markSaved();
    if (editing) navigation.goBack();
    else if (saved === 'queued') navigation.popTo('Tabs', { screen: 'Play' });
    else navigation.replace('MatchDetail', { id: saved.id });
  });

  return { form, save, busy: add.busy || edit.busy };
}

export type MatchForm = ReturnType<typeof useMatchForm>['form'];
