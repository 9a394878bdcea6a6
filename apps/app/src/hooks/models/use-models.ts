import { BUNDLED_CATALOG_VERSION, DAY_MS, type MachineModel } from '@rokuscope/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { explainModel, type Explanation } from '@/api/generated/client';
import { fetchCatalogUpdate, getCatalog, type CatalogUpdate } from '@/api/model-catalog';
import { useLanguage } from '@/hooks/use-language';

function useCatalogUpdate(): CatalogUpdate | undefined {
  const { data } = useQuery({
    // The key includes BUNDLED_CATALOG_VERSION, because a cached update holds only the differences from that version.
    queryKey: ['catalog-update', BUNDLED_CATALOG_VERSION],
    queryFn: ({ client, queryKey }) => fetchCatalogUpdate(client.getQueryData<CatalogUpdate>(queryKey)),
    staleTime: DAY_MS,
    retryOnMount: false,
  });
  return data;
}

/** Returns the bundled catalogue with the server's changes. */
export function useModels(): MachineModel[] {
  return getCatalog(useCatalogUpdate()).models;
}

export function useModel(modelId: string | null | undefined): MachineModel | undefined {
  const update = useCatalogUpdate();
  return modelId ? getCatalog(update).modelsById.get(modelId) : undefined;
}

export function useExplanation(modelId: string): UseQueryResult<Explanation> {
  const lang = useLanguage();
  return useQuery({
    queryKey: ['explanation', modelId, lang],
    queryFn: () => explainModel({ modelId, lang }),
    // An automatic retry would double the timeout and count against the AI limits.
    retry: false,
  });
}
