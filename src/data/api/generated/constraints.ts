// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const constraints = {
  "SignUpRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "SignInRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "VerifyCodeRequest": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "maxLength": 20
    }
  },
  "RefreshTokenRequest": {
    "refreshToken": {
      "maxLength": 2000
    }
  },
  "UpdateAccountRequest": {
    "displayName": {
      "maxLength": 50,
      "minLength": 1
    }
  }
} as const;
