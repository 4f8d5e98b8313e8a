import { id } from '@bwalo/core/api/fields';
import { REPORTED_NOUNS } from '@bwalo/core/api/reports';
import { parsePhone } from '@bwalo/core/rules/phone';
import { formatDayTime } from '@bwalo/core/rules/time';
import { Argument } from 'commander';
import sql from 'sql-template-tag';
import { columnsOf, selectRows } from '../../db/query';
import { inTransaction, type Tx } from '../../runtime/context';
import type { Feature } from '../../runtime/feature';
import { notFound } from '../../runtime/refusal';
import {
  dismissReport,
  type PlayerKey,
  reinstatePlayer,
  removeContent,
  suspendPlayer,
} from './moderation';
import { Report } from './Report';

function readId(typed: string, thing: string): string {
  const { data } = id.safeParse(typed.trim());
  if (!data) throw notFound(thing);
  return data;
}

function readPlayer(typed: string): PlayerKey {
  const phone = parsePhone(typed);
  return phone.ok ? { phone: phone.value } : { id: readId(typed, 'player') };
}

type NamedReport = Report & { reporter: string; owner: string };

// Players' words are quoted, so that a line break in them can't pass for another report.
const describeReport = (report: NamedReport) =>
  [
    `Report ${report.id}: ${report.reason}, ${formatDayTime(report.createdAt)}`,
    `  About  ${REPORTED_NOUNS[report.targetType]} ${report.targetId} ${JSON.stringify(report.excerpt)}`,
    `  Owner  ${report.owner} ${report.ownerId}`,
    `  From   ${report.reporter} ${report.note && JSON.stringify(report.note)}`,
  ].join('\n');

async function listReports(tx: Tx): Promise<string> {
  const open = await selectRows<NamedReport>(
    tx,
    sql`SELECT ${columnsOf(tx, Report, 'r')}, reporter.name AS reporter, owner.name AS owner
        FROM reports r JOIN users reporter ON reporter.id = r.reporter_id
          JOIN users owner ON owner.id = r.owner_id
        WHERE r.outcome IS NULL ORDER BY r.id`,
  );
  return open.map(describeReport).join('\n\n') || 'No report is open.';
}

export const addModerationCommands: Feature['commands'] = (program, services) => {
  const run = async <T>(work: (tx: Tx) => Promise<T>) => inTransaction(await services(), work);
  program
    .command('reports')
    .description('list the open reports of players, posts and listings, oldest first')
    .action(async () => console.log(await run(listReports)));
  program
    .command('dismiss <report>')
    .description('close a report and do nothing')
    .action(async (report: string) => {
      await run((tx) => dismissReport(tx, readId(report, 'report')));
      console.log('The report is dismissed.');
    });
  program
    .command('remove')
    .addArgument(new Argument('<kind>').choices(['post', 'listing']))
    .argument('<id>')
    .description('take down a post or a listing, and close its reports')
    .action(async (kind: string, typed: string) => {
      const type = kind === 'post' ? 'post' : 'product';
      await run((tx) => removeContent(tx, { type, id: readId(typed, kind) }));
      console.log(`The ${kind} is removed.`);
    });
  program
    .command('suspend <player>')
    .description('shut a player out at once, by id or phone number, and close reports of them')
    .action(async (player: string) => {
      const { name } = await run((tx) => suspendPlayer(tx, readPlayer(player)));
      console.log(`${name} is suspended.`);
    });
  program
    .command('reinstate <player>')
    .description('let a suspended player back in')
    .action(async (player: string) => {
      const { name } = await run((tx) => reinstatePlayer(tx, readPlayer(player)));
      console.log(`${name} is reinstated.`);
    });
};
