// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "ec52a5a1ed63cf98d565933055bbf880663d12924faa97f58362cc7e4016fa76" as const;
