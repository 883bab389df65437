// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "fb443245ae67eb10a5db6840491270ed5abfa17563cf1d0b0399ab6b355c9dc1" as const;
