import { defineConfig } from 'orval';

export default defineConfig({
  dunlin: {
    input: 'server/api/openapi.yaml',
    output: {
      target: 'src/services/api/endpoints/api.ts',
      client: 'axios-functions',
      mode: 'tags',
      clean: true,
      override: { mutator: { path: 'src/services/api/core/client.ts', name: 'sendRequest' } },
    },
  },
});
