// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "10a25c486bd51bc76acdadccbcd77d50c2cd810d84df7d2f10d6f1bf10d7d02d" as const;
