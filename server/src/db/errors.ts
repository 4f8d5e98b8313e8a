import { QueryFailedError } from 'typeorm';

const hasCode = (code: string) => (error: unknown) =>
  error instanceof QueryFailedError && 'code' in error && error.code === code;

export const isDuplicate = hasCode('23505');
export const isDeadlock = hasCode('40P01');
