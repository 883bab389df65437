// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "dbb9c95d2fea68e0ae3b21a2967ffdc2d786c209d38f45c0958aafbed5a7f179" as const;
