import { createContext, use } from 'react';
import type { Adapters } from '@/adapters/adapters';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
