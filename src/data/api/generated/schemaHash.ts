// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "d30c870fd0f8c4862ef256a05be03dfde886f5f23b8199fbff2108afe41363a4" as const;
