import { buildWebApp } from '../../dev/server/webBuild';

export default async function buildOnce() {
  if (!process.env.REUSE_WEB_BUILD) await buildWebApp();
}
