import { defineConfig } from 'orval';

export default defineConfig({
  rokuscope: {
    input: '../../packages/api/openapi.json',
    output: {
      target: 'src/api/generated/client.ts',
      client: 'axios-functions',
      urlEncodeParameters: true,
      override: { mutator: { path: 'src/api/http-client.ts', name: 'sendRequest' } },
    },
  },
});
