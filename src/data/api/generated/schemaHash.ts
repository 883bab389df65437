// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaHash = "704e976016f377b38c75c20f939878d3882ca76a4504c1fb2957e02d6b041340" as const;
