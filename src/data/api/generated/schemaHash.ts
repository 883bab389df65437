// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "8fa5e9c84199c0df606dabfd14d3ae269da20038d299b5d6397d0f87a47e48cf" as const;
