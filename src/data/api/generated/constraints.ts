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
  },
  "OpenThreadRequest": {
    "shopSlug": {
      "maxLength": 30,
      "minLength": 1
    }
  },
  "ThreadListQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "PageQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "SendMessageRequest": {
    "clientMessageId": {
      "maxLength": 64,
      "minLength": 1
    },
    "text": {
      "maxLength": 1000,
      "minLength": 1
    }
  },
  "MarkThreadReadRequest": {
    "sequenceNumber": {
      "maximum": 2147483647,
      "minimum": 1
    }
  }
} as const;
