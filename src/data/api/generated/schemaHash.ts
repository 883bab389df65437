// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "db09490f8c0ffed971026e0583af56b02c4c939b00de532da149aa57a33ca500" as const;
