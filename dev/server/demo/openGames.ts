import type { DemoWorld } from './world';

export async function addOpenGames(_world: DemoWorld): Promise<void> {}
