import { id as idField } from '@bwalo/core/api/fields';
import { parsePhone } from '@bwalo/core/rules/phone';
import { searchKey } from '@bwalo/core/rules/text';
import sql from 'sql-template-tag';
import { matchesWords, selectRows } from '../../../db/query';
import { type Ctx, inTransaction, readContext, type Tx } from '../../../runtime/context';
import type { Feature } from '../../../runtime/feature';
import { refreshPlayers } from '../../../runtime/live';
import { badField, conflict, notFound } from '../../../runtime/refusal';
import { notify } from '../../activity/notify';
import { Club } from '../../clubs/Club';
import { User } from '../../players/entities';

/** A club with no admin stops taking bookings, since nobody there would see them. */
export async function leaveClubs(tx: Tx, { id }: { id: string }): Promise<void> {
  await selectRows(
    tx,
    sql`UPDATE clubs SET admin_ids = array_remove(admin_ids, ${id}),
          bookable = bookable AND cardinality(admin_ids) > 1
        WHERE admin_ids @> ARRAY[${id}::uuid]`,
  );
}

async function findPlayer(ctx: Ctx, typed: string): Promise<User> {
  const phone = parsePhone(typed);
  if (!phone.ok) throw badField('phone', phone.message);
  const player = await ctx.db.findOneBy(User, { phone: phone.value });
  if (!player?.city) throw notFound('player');
  return player;
}

async function lockClub(tx: Tx, nameOrId: string): Promise<Club> {
  const id = idField.safeParse(nameOrId).data;
  const [club, namesake] = await tx.db.find(Club, {
    where: id ? { id } : { searchName: searchKey(nameOrId) },
    lock: { mode: 'for_no_key_update' },
  });
  if (!club) throw notFound('club');
  if (namesake) throw conflict('Several clubs have that name. Give the id that "clubs" lists.');
  return club;
}

async function setAdmin(
  tx: Tx,
  phone: string,
  nameOrId: string,
  isAdmin: boolean,
): Promise<string> {
  const player = await findPlayer(tx, phone);
  const { id, name, city, adminIds } = await lockClub(tx, nameOrId);
  const role = `${isAdmin ? 'an' : 'not an'} admin of ${name}`;
  if (adminIds.includes(player.id) !== isAdmin) {
    const others = adminIds.filter((other) => other !== player.id);
    await tx.db.update(
      Club,
      { id },
      {
        adminIds: isAdmin ? [...others, player.id] : others,
        ...(!isAdmin && others.length === 0 && { bookable: false }),
      },
    );
    refreshPlayers(tx, [player.id], ['Me', 'Clubs']);
    await notify(tx, [player.id], {
      kind: 'changed',
      title: `You are ${isAdmin ? 'now' : 'no longer'} an admin of ${name}`,
      detail: city,
      link: { type: 'club', id },
    });
  }
  return `${player.name} is ${role}, ${city}.`;
}

async function showClubs(ctx: Ctx, words: string): Promise<void> {
  const clubs = await selectRows(
    ctx,
    sql`SELECT id, name, city, bookable, array_to_string(ARRAY(
          SELECT name FROM users WHERE id = ANY(c.admin_ids) ORDER BY name), ', ') AS admins
        FROM clubs c WHERE ${matchesWords(sql`search_name`, words)} ORDER BY city, search_name`,
  );
  if (clubs.length === 0) console.log('No club found.');
  else console.table(clubs);
}

export const addClubCommands: Feature['commands'] = (program, services) => {
  program
    .command('clubs [words...]')
    .description('list clubs with their ids and admins')
    .action(async (words: string[]) => showClubs(readContext(await services()), words.join(' ')));
  program
    .command('club-admin <phone> <club>')
    .description("make a player a club's admin; the club is its name or id")
    .option('--remove', 'take the role away instead')
    .action(async (phone: string, club: string, { remove }: { remove?: boolean }) =>
      console.log(
        await inTransaction(await services(), (tx) => setAdmin(tx, phone, club, !remove)),
      ),
    );
};
