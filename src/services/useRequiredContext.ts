import { type Context, use } from 'react';

export function useRequiredContext<T>(context: Context<T | null>, name: string): T {
  const value = use(context);
  if (value === null) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}
