import type { DemoWorld } from './world';

export async function addResults(_world: DemoWorld): Promise<void> {}
