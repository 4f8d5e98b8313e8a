import type { DemoWorld } from './world';

export async function addChats(_world: DemoWorld): Promise<void> {}
