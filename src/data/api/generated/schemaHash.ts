// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "725ca9d37f84d3777ce78c9343743c4e1f4606ef85aacd4ca8fca82600cd67b1" as const;
