import type { Schemaless } from './builder';

export async function up(_db: Schemaless): Promise<void> {}
