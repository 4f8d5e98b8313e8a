import type { DemoWorld } from './world';

export async function addTournaments(_world: DemoWorld): Promise<void> {}
