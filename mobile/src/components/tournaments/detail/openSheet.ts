import type { Tournament } from '@bwalo/core/api/tournamentShapes';

/** A sheet names its match or team by id, so that it follows live changes. */
export type OpenSheet =
  | { kind: 'menu' }
  | { kind: 'enter' }
  | { kind: 'delay' }
  | { kind: 'team' | 'fixture' | 'result' | 'walkover' | 'move'; id: string };

export type ShowSheet = (sheet: OpenSheet | undefined) => void;

export interface PartProps {
  tournament: Tournament;
  show: ShowSheet;
}

export interface BodyProps extends PartProps {
  refresh: () => Promise<void>;
}
