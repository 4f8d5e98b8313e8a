import type { clubAdminRoutes, ClubSetup } from '@bwalo/core/api/clubAdmin';
import type { Input } from '@bwalo/core/api/route';
import { USUAL_TIMETABLE } from '@bwalo/core/rules/slots';
import { searchKey } from '@bwalo/core/rules/text';
import { isDuplicate } from '../../../db/errors';
import type { PlayerCtx, PlayerTx } from '../../../runtime/context';
import { refreshWatchers } from '../../../runtime/live';
import { badField, conflict } from '../../../runtime/refusal';
import { Club } from '../../clubs/Club';
import { requireClubAdmin, toClubView } from '../../clubs/directory';
import { lockDiaries } from '../courtTime';
import { listCourts } from '../slots';

export async function getSetup(ctx: PlayerCtx, { id }: { id: string }): Promise<ClubSetup> {
  const club = await requireClubAdmin(ctx, id);
  const { about, lat, lng, timetable } = club;
  return {
    ...toClubView(club),
    about,
    pin: lat === null || lng === null ? null : { lat, lng },
    timetable: timetable ?? USUAL_TIMETABLE,
    courts: (await listCourts(ctx, club)).items,
  };
}

/** Checks that the player runs a club, and gives it as it stands under its diary's lock. */
export async function lockSetup(tx: PlayerTx, id: string): Promise<ClubSetup> {
  await requireClubAdmin(tx, id);
  await lockDiaries(tx, [id]);
  refreshWatchers(tx, id, ['Clubs']);
  return getSetup(tx, { id });
}

export async function editClub(tx: PlayerTx, input: Input<typeof clubAdminRoutes.edit>) {
  const { id, courts, pin, ...club } = { ...(await lockSetup(tx, input.id)), ...input };
  if (input.bookable && courts.length === 0)
    throw conflict('Add a court before you take bookings.');
  await tx.db
    .update(
      Club,
      { id },
      { ...club, searchName: searchKey(club.name), lat: pin?.lat ?? null, lng: pin?.lng ?? null },
    )
    .catch((error: unknown) => {
      throw isDuplicate(error)
        ? badField('name', `${club.city} already has a club of that name.`)
        : error;
    });
  return getSetup(tx, { id });
}
