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
  // The app validates stored and downloaded records with the server's schemas.
  recordSchemas: {
    input: { target: '../../packages/api/openapi.json', filters: { tags: ['Sync'] } },
    output: {
      target: 'src/api/generated/schemas.ts',
      client: 'zod',
      override: {
        zod: {
          generateReusableSchemas: true,
          generate: { param: false, query: false, header: false, body: true, response: false },
        },
      },
    },
  },
});
