import type { DemoWorld } from './world';

export async function addBookings(_world: DemoWorld): Promise<void> {}
