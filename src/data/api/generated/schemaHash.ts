// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "8b0071bf8dda7efa9a9fbf2d76dadce97bc6bb03c3e3cafd9f621dae35b6e821" as const;
