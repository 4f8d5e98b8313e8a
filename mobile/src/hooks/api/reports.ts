import { reportRoutes } from '@bwalo/core/api/reports';
import { defineWrite } from './define/writes';

export const useReport = defineWrite(reportRoutes.create, { changes: [] });
