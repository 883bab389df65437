// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "090de6a3c28b2f57f7f4a2954effcd776af7d7d3787c623c319558b6088e52f1" as const;
