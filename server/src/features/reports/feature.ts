import { reportRoutes } from '@bwalo/core/api/reports';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../../runtime/feature';
import { deletingAccount } from '../players/hooks';
import { addModerationCommands } from './commands';
import { describingReported } from './hooks';
import { Report } from './Report';
import { createReport, describePlayer, forgetReports } from './reporting';

export const reports: Feature = {
  entities: [Report],
  endpoints: [endpoint(reportRoutes.create, createReport)],
  listeners: [describingReported.on(describePlayer), deletingAccount.on(forgetReports)],
  commands: addModerationCommands,
};
