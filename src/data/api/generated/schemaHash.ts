// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "21d1b8eb78d6dec0a39f27e55aadf20ea86ee46d1d969ff261a8ce9c0f8dac07" as const;
