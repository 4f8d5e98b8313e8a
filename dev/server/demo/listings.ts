import type { DemoWorld } from './world';

export async function addListings(_world: DemoWorld): Promise<void> {}
