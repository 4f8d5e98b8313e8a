import type { ReportTarget } from '@bwalo/core/api/reports';
import { defineHook } from '../../runtime/hook';
import type { Report } from './Report';

/** The feature that holds the target says whose it is and what it says. The others give undefined. */
export const describingReported = defineHook<
  ReportTarget,
  Pick<Report, 'ownerId' | 'excerpt'> | undefined
>();

/** The operator takes down a post or a listing that exists. Nobody is signed in. */
export const removingReported = defineHook<ReportTarget>();
