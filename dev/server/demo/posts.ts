import type { DemoWorld } from './world';

export async function addPosts(_world: DemoWorld): Promise<void> {}
