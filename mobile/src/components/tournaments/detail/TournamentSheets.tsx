import { FixtureSheet } from '../fixtures/FixtureSheet';
import { DelaySheet } from '../organising/DelaySheet';
import { MoveSheet } from '../organising/MoveSheet';
import { ResultSheet } from '../organising/ResultSheet';
import { WalkoverSheet } from '../organising/WalkoverSheet';
import { teamById } from '../reading';
import { EnterSheet } from '../teams/EnterSheet';
import { TeamSheet } from '../teams/TeamSheet';
import type { OpenSheet, PartProps } from './openSheet';

const FIXTURE_SHEETS = {
  fixture: FixtureSheet,
  result: ResultSheet,
  walkover: WalkoverSheet,
  move: MoveSheet,
};

interface Props extends PartProps {
  sheet: Exclude<OpenSheet, { kind: 'menu' }>;
}

export function TournamentSheets({ tournament, sheet, show }: Props) {
  const onClose = () => show(undefined);
  if (sheet.kind === 'enter') return <EnterSheet {...{ tournament, onClose }} />;
  if (sheet.kind === 'delay') return <DelaySheet {...{ tournament, onClose }} />;
  if (sheet.kind === 'team') {
    const team = teamById(tournament, sheet.id);
    return team && <TeamSheet {...{ tournament, team, onClose }} />;
  }
  const fixture = tournament.matches.find(({ id }) => id === sheet.id);
  const Chosen = FIXTURE_SHEETS[sheet.kind];
  return fixture && <Chosen {...{ tournament, fixture, show, onClose }} />;
}
