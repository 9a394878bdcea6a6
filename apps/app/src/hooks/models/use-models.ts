import { DAY_MS, type MachineModel } from '@rokuscope/shared';
import bundledModels from '@rokuscope/shared/data/models.json';
import { useQuery } from '@tanstack/react-query';
import { listModels } from '@/api/generated/client';

/** Returns the server's catalogue, or the bundled one until it has been fetched. */
export function useModels(): MachineModel[] {
  const { data } = useQuery({
    queryKey: ['models'],
    queryFn: () => listModels(),
    staleTime: DAY_MS,
    retryOnMount: false,
  });
  return data?.items ?? (bundledModels as MachineModel[]);
}

export function useModel(modelId: string | null | undefined): MachineModel | undefined {
  return useModels().find((model) => model.id === modelId);
}
