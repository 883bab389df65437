// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "847e253be7bad064e40bfa13569be4a50fa40971f8f93b258efbf2f2d9dfb860" as const;
