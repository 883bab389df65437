// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "67f7c03fa1a211de50ce26d8772905f11d52b8c79ea1d22a39a8e2fe92ceb830" as const;
