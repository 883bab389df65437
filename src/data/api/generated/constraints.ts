// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const constraints = {
  "PageQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "RecordShopViewRequest": {
    "visitorId": {
      "maxLength": 64,
      "minLength": 1
    },
    "ref": {
      "maxLength": 2000
    }
  },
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
  "QuoteRequest": {
    "lines": {
      "maxItems": 50,
      "minItems": 1
    },
    "discountCode": {
      "maxLength": 100
    },
    "country": {
      "maxLength": 2,
      "minLength": 2
    },
    "postalCode": {
      "maxLength": 100
    }
  },
  "CreateOrderRequest": {
    "lines": {
      "maxItems": 50,
      "minItems": 1
    },
    "discountCode": {
      "maxLength": 100
    },
    "expectedTotalMinor": {
      "maximum": 9007199254740991,
      "minimum": 0
    },
    "ref": {
      "maxLength": 2000
    }
  },
  "CreateOrderHeaders": {
    "Idempotency-Key": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "Address": {
    "name": {
      "maxLength": 100,
      "minLength": 1
    },
    "line1": {
      "maxLength": 100,
      "minLength": 1
    },
    "line2": {
      "maxLength": 100
    },
    "city": {
      "maxLength": 100
    },
    "region": {
      "maxLength": 100
    },
    "postalCode": {
      "maxLength": 100
    },
    "country": {
      "maxLength": 2,
      "minLength": 2
    }
  },
  "CreateDiscountCodeRequest": {
    "code": {
      "maxLength": 24,
      "minLength": 3
    },
    "percent": {
      "maximum": 100,
      "minimum": 1
    },
    "maxUseCount": {
      "maximum": 1000000,
      "minimum": 1
    }
  },
  "KitRequest": {
    "lines": {
      "maxItems": 100,
      "minItems": 1
    }
  },
  "TrackingRequest": {
    "trackingNumber": {
      "maxLength": 200
    }
  },
  "StaffInboundQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "search": {
      "maxLength": 100
    }
  },
  "ReceiveInboundRequest": {
    "lines": {
      "maxItems": 100,
      "minItems": 1
    }
  },
  "WarehouseStockQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "search": {
      "maxLength": 100
    }
  },
  "StockCorrectionRequest": {
    "quantity": {
      "maximum": 1000000,
      "minimum": 1
    },
    "note": {
      "maxLength": 300
    }
  },
  "PricePreviewQuery": {
    "priceMinor": {
      "maximum": 100000000,
      "minimum": 0
    }
  },
  "CreatorProductQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "CreateProductRequest": {
    "title": {
      "maxLength": 80,
      "minLength": 1
    },
    "description": {
      "maxLength": 2000
    },
    "imageIds": {
      "maxItems": 8
    },
    "priceMinor": {
      "maximum": 100000000,
      "minimum": 0
    },
    "variants": {
      "maxItems": 50,
      "minItems": 1
    },
    "weightGrams": {
      "maximum": 30000,
      "minimum": 0
    },
    "tariffCode": {
      "maxLength": 20
    },
    "originCountry": {
      "maxLength": 2,
      "minLength": 2
    },
    "personalizationPrompt": {
      "maxLength": 100,
      "minLength": 1
    },
    "purchaseLimit": {
      "maximum": 99,
      "minimum": 1
    },
    "editionSize": {
      "maximum": 10000,
      "minimum": 1
    }
  },
  "SaveProductRequest": {
    "title": {
      "maxLength": 80,
      "minLength": 1
    },
    "description": {
      "maxLength": 2000
    },
    "imageIds": {
      "maxItems": 8
    },
    "priceMinor": {
      "maximum": 100000000,
      "minimum": 0
    },
    "variants": {
      "maxItems": 50,
      "minItems": 1
    },
    "weightGrams": {
      "maximum": 30000,
      "minimum": 0
    },
    "tariffCode": {
      "maxLength": 20
    },
    "originCountry": {
      "maxLength": 2,
      "minLength": 2
    },
    "personalizationPrompt": {
      "maxLength": 100,
      "minLength": 1
    },
    "purchaseLimit": {
      "maximum": 99,
      "minimum": 1
    },
    "editionSize": {
      "maximum": 10000,
      "minimum": 1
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
  },
  "CreateAbuseReportRequest": {
    "details": {
      "maxLength": 1000
    }
  },
  "AbuseReportQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "ModerationRequest": {
    "reason": {
      "maxLength": 500,
      "minLength": 1
    }
  },
  "WithdrawalRequest": {
    "items": {
      "maxItems": 100,
      "minItems": 1
    }
  },
  "StaffReturnQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "search": {
      "maxLength": 100
    }
  },
  "RejectReturnRequest": {
    "reason": {
      "maxLength": 500,
      "minLength": 1
    }
  },
  "CreatorOrderQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "StaffOrderQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "search": {
      "maxLength": 100
    }
  },
  "PayoutAccountRequest": {
    "paypalEmail": {
      "maxLength": 127
    }
  },
  "SavePayoutAccountRequest": {
    "paypalEmail": {
      "maxLength": 127
    },
    "code": {
      "maxLength": 20
    }
  },
  "SaveShopRequest": {
    "displayName": {
      "maxLength": 50,
      "minLength": 1
    },
    "bio": {
      "maxLength": 300
    },
    "accentColor": {
      "pattern": "^#[0-9A-Fa-f]{6}$"
    },
    "socialLinks": {
      "maxItems": 7
    },
    "timeZone": {
      "maxLength": 64
    }
  },
  "ShopSearchQuery": {
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    },
    "search": {
      "maxLength": 100
    }
  },
  "PublicProductsQuery": {
    "country": {
      "maxLength": 2,
      "minLength": 2
    },
    "cursor": {
      "maxLength": 500
    },
    "limit": {
      "maximum": 100,
      "minimum": 1
    }
  },
  "MarketQuery": {
    "country": {
      "maxLength": 2,
      "minLength": 2
    }
  },
  "CarrierUpdate": {
    "trackingNumber": {
      "maxLength": 200
    },
    "status": {
      "maxLength": 100,
      "minLength": 1
    }
  },
  "CartLineRequest": {
    "quantity": {
      "maximum": 999,
      "minimum": 1
    },
    "personalizationText": {
      "maxLength": 200
    }
  },
  "SepaMandateRequest": {
    "holderName": {
      "maxLength": 70,
      "minLength": 1
    },
    "iban": {
      "maxLength": 80
    }
  },
  "RequestedKitLine": {
    "quantity": {
      "maximum": 10000,
      "minimum": 1
    }
  },
  "CountedKitLine": {
    "receivedQuantity": {
      "maximum": 10000,
      "minimum": 0
    }
  },
  "VariantInput": {
    "label": {
      "maxLength": 40
    },
    "stock": {
      "maximum": 1000000,
      "minimum": 0
    },
    "loadedStock": {
      "maximum": 1000000,
      "minimum": 0
    }
  },
  "WithdrawalItem": {
    "quantity": {
      "maximum": 10000,
      "minimum": 1
    }
  },
  "PayoutBankAccountRequest": {
    "holderName": {
      "maxLength": 70,
      "minLength": 1
    },
    "iban": {
      "maxLength": 80
    }
  },
  "SocialLinkInput": {
    "url": {
      "maxLength": 300,
      "minLength": 1
    }
  }
} as const;
