// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Reports whether the server can reach its database */
    get: operations['getHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Creates a password account */
    post: operations['signUp'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Starts a session with an e-mail address and a password */
    post: operations['logIn'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/platform': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Starts a session with an Apple or Google identity token */
    post: operations['logInWithPlatform'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Rotates a refresh token and issues an access token */
    post: operations['refreshSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Revokes a refresh token family */
    post: operations['logOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset/request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** E-mails a reset code if the address has a password account */
    post: operations['requestPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password-reset/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sets a new password, revokes all refresh tokens and starts a session */
    post: operations['confirmPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the user's profile */
    get: operations['getProfile'];
    /** Stores the profile unless a later write exists, and returns the stored profile */
    put: operations['putProfile'];
    post?: never;
    /** Deletes the user and all of their records */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/properties': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the user's properties, oldest first */
    get: operations['listProperties'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/properties/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Stores a property unless a later write exists, and returns the stored property */
    put: operations['putProperty'];
    post?: never;
    /** Deletes a property and its mortgages */
    delete: operations['deleteProperty'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/mortgages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the user's mortgages */
    get: operations['listMortgages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/mortgages/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Stores a mortgage unless a later write exists, and returns the stored mortgage */
    put: operations['putMortgage'];
    post?: never;
    /** Deletes a mortgage */
    delete: operations['deleteMortgage'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the user's subscription */
    get: operations['getSubscription'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verifies a receipt with its store and stores the subscription */
    post: operations['verifySubscription'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/valuations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists one market valuation for each of the user's properties */
    get: operations['listValuations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/properties/{id}/valuation/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Queues a new valuation of a property */
    post: operations['refreshValuation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/properties/{id}/comparables': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the sales behind a property's registry value, newest first */
    get: operations['listComparables'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/price-index-series': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the house price index series that the user's valuations refer to */
    get: operations['listPriceIndexSeries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/rate-tables': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the newest rate table of each tax year, oldest year first */
    get: operations['listRateTables'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stock-series': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the daily stock index series. Requires the Pro tier */
    get: operations['listStockSeries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Problem: {
      title: string;
      status: number;
      code: components['schemas']['ProblemCode'];
      detail: string;
      errors?: {
        field: string;
        message: string;
      }[];
    };
    /** @enum {string} */
    ProblemCode:
      | 'validation_failed'
      | 'malformed_request'
      | 'payload_too_large'
      | 'unauthorized'
      | 'invalid_credentials'
      | 'invalid_refresh_token'
      | 'invalid_identity_token'
      | 'invalid_reset_code'
      | 'account_deleted'
      | 'email_taken'
      | 'subscription_required'
      | 'plan_limit_reached'
      | 'property_read_only'
      | 'tier_required'
      | 'mortgage_limit_reached'
      | 'not_found'
      | 'property_not_synced'
      | 'record_deleted'
      | 'receipt_rejected'
      | 'receipt_in_use'
      | 'rate_limited'
      | 'service_unavailable'
      | 'internal_error';
    Session: {
      /** Format: uuid */
      userId: string;
      accessToken: string;
      refreshToken: string;
    };
    PlatformCredential: {
      /** @enum {string} */
      provider: 'apple' | 'google';
      identityToken: string;
    };
    Profile: {
      /** Format: uuid */
      id: string;
      email: string;
      /** Format: date-time */
      createdAt: string;
      taxBand: components['schemas']['TaxBand'];
      otherIncome: number | null;
      companyPlanned: boolean;
      isScottishTaxpayer: boolean;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @enum {string} */
    TaxBand: 'auto' | 'basic' | 'higher' | 'additional';
    ProfileInput: {
      taxBand: components['schemas']['TaxBand'];
      otherIncome: number | null;
      companyPlanned: boolean;
      isScottishTaxpayer: boolean;
      /** Format: date-time */
      updatedAt: string;
    };
    Property: {
      /** Format: uuid */
      id: string;
      addressLine: string;
      postcode: string;
      type: components['schemas']['PropertyType'];
      bedrooms: number;
      /** @description The user's own figure, which overrides the certificate */
      floorAreaM2: number | null;
      /** Format: date */
      purchaseDate: string;
      purchasePrice: number;
      purchaseCosts: number;
      improvementCosts: number;
      deposit: number;
      ownValue: number | null;
      monthlyRent: number;
      monthlyCosts: number;
      /** @enum {string} */
      ownership: 'personal' | 'company';
      ownershipSharePct: number;
      /** Format: date-time */
      updatedAt: string;
      /** Format: date-time */
      createdAt: string;
      /** @enum {string} */
      locationStatus: 'pending' | 'located' | 'notFound';
      lat: number | null;
      lng: number | null;
      /** @enum {string|null} */
      country: 'england' | 'scotland' | 'wales' | 'northernIreland' | null;
      /** @enum {string|null} */
      epcBand: 'A' | 'B' | 'C' | 'D' | 'E' | 'F' | 'G' | null;
    };
    /** @enum {string} */
    PropertyType: 'flat' | 'terraced' | 'semi' | 'detached';
    PropertyInput: {
      addressLine: string;
      postcode: string;
      type: components['schemas']['PropertyType'];
      bedrooms: number;
      /**
       * @description The user's own figure, which overrides the certificate
       * @default null
       */
      floorAreaM2: number | null;
      /** Format: date */
      purchaseDate: string;
      purchasePrice: number;
      purchaseCosts: number;
      /** @default 0 */
      improvementCosts: number;
      deposit: number;
      /** @default null */
      ownValue: number | null;
      monthlyRent: number;
      monthlyCosts: number;
      /** @enum {string} */
      ownership: 'personal' | 'company';
      /** @default 100 */
      ownershipSharePct: number;
      /** Format: date-time */
      updatedAt: string;
    };
    Mortgage: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      propertyId: string;
      lender: string;
      balance: number;
      /**
       * Format: date
       * @description The date on which `balance` was owed
       */
      balanceDate: string;
      ratePct: number;
      /** @enum {string} */
      rateType: 'fixed' | 'tracker' | 'variable';
      repayment: boolean;
      /** Format: date */
      termEnd: string;
      /**
       * Format: date
       * @description The last day on which `ratePct` applies
       */
      fixEnd: string | null;
      /** @description The last entry is the year that ends on `fixEnd` */
      ercPctByYear: number[];
      followOnRatePct: number | null;
      /** Format: date-time */
      updatedAt: string;
    };
    MortgageInput: {
      /** Format: uuid */
      propertyId: string;
      lender: string;
      balance: number;
      /**
       * Format: date
       * @description The date on which `balance` was owed
       */
      balanceDate: string;
      ratePct: number;
      /** @enum {string} */
      rateType: 'fixed' | 'tracker' | 'variable';
      repayment: boolean;
      /** Format: date */
      termEnd: string;
      /**
       * Format: date
       * @description The last day on which `ratePct` applies
       */
      fixEnd: string | null;
      /** @description The last entry is the year that ends on `fixEnd` */
      ercPctByYear: number[];
      followOnRatePct: number | null;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @description `tier` is the tier that the subscription grants now */
    Subscription: {
      tier: components['schemas']['Tier'];
      /** @enum {string} */
      status: 'active' | 'grace' | 'expired' | 'cancelled';
      /** Format: date-time */
      expiresAt: string | null;
    };
    /** @enum {string} */
    Tier: 'none' | 'starter' | 'standard' | 'pro';
    Receipt: {
      /** @enum {string} */
      platform: 'ios' | 'android';
      storeToken: string;
    };
    MarketValuation: {
      /** Format: uuid */
      propertyId: string;
      /** @description The property fields that were valued. A client with a newer edit compares them */
      basis: {
        addressLine: string;
        postcode: string;
        type: components['schemas']['PropertyType'];
        floorAreaM2: number | null;
      };
      /** Format: date-time */
      computedAt: string | null;
      registryValue: number | null;
      epcValue: number | null;
      registry: {
        status: components['schemas']['SourceStatus'];
        /** Format: date-time */
        dataFetchedAt: string | null;
        saleCount: number;
      };
      epc: {
        status: components['schemas']['SourceStatus'];
        /** Format: date-time */
        dataFetchedAt: string | null;
        saleCount: number;
        /** @description The user's floor area, or else the certificate's */
        floorAreaM2: number | null;
        pricePerM2: number | null;
      };
      priceIndexSeriesId: string | null;
    };
    /** @enum {string} */
    SourceStatus: 'available' | 'pending' | 'insufficientData' | 'notCovered' | 'failed';
    ComparableSale: {
      transactionId: string;
      address: string;
      postcode: string;
      type: components['schemas']['PropertyType'];
      /** Format: date */
      date: string;
      price: number;
      priceToday: number;
      floorAreaM2: number | null;
    };
    PriceIndexSeries: {
      id: string;
      regionName: string;
      /** @description YYYY-MM */
      startMonth: string;
      /** @description One index value per month from `startMonth`, without gaps */
      values: number[];
      /** Format: date-time */
      fetchedAt: string;
    };
    RateTable: {
      taxYear: string;
      version: number;
      /** @description The rates are announced but not yet law */
      isProvisional: boolean;
      personalAllowance: number;
      allowanceTaperThreshold: number;
      /** @description Allowance lost per £100 above the threshold */
      allowanceTaperPct: number;
      /** @description Taxable income, after the personal allowance */
      basicRateLimit: number;
      /** @description Taxable income, after the personal allowance */
      additionalRateThreshold: number;
      incomeRatesPct: components['schemas']['BandRates'];
      propertyRatesPct: components['schemas']['BandRates'];
      dividendRatesPct: components['schemas']['BandRates'];
      financeCostReductionPct: number;
      propertyAllowance: number;
      dividendAllowance: number;
      /** @description `propertyRatesPct` holds the Scottish rates that an explicit `taxBand` selects */
      scotland: {
        bands: {
          /** @description `null` for the last band only */
          upperLimit: number | null;
          incomeRatePct: number;
          propertyRatePct: number;
        }[];
        propertyRatesPct: components['schemas']['BandRates'];
      };
      capitalGainsTax: {
        annualExemptAmount: number;
        lowerRatePct: number;
        higherRatePct: number;
        paymentDeadlineDays: number;
      };
      corporationTax: {
        smallProfitsRatePct: number;
        mainRatePct: number;
        lowerLimit: number;
        upperLimit: number;
        marginalReliefFraction: number;
      };
      /** @description Rates for an additional dwelling, or for any dwelling that a company buys */
      purchaseTax: {
        sdlt: components['schemas']['PurchaseTaxRates'];
        lbtt: components['schemas']['PurchaseTaxRates'];
        ltt: components['schemas']['PurchaseTaxRates'];
      };
      lending: {
        minimumStressRatePct: number;
        /** @description Percentage points added to the pay rate */
        stressMarginPct: number;
        /** @description For a basic-rate taxpayer or a company */
        basicCover: number;
        /** @description For a higher-rate or additional-rate taxpayer */
        higherCover: number;
      };
    };
    BandRates: {
      basic: number;
      higher: number;
      additional: number;
    };
    PurchaseTaxRates: {
      /** @description Nothing is due below this price */
      minimumPrice: number;
      bands: {
        /** @description `null` for the last band only */
        upperLimit: number | null;
        ratePct: number;
      }[];
      /** @description Charged on the whole price */
      supplementPct: number;
      /** @description Replaces `bands` and `supplementPct` for one purchase of many dwellings */
      bulkPurchase: {
        minimumDwellingCount: number;
        bands: {
          /** @description `null` for the last band only */
          upperLimit: number | null;
          ratePct: number;
        }[];
      } | null;
    };
    StockSeries: {
      symbol: components['schemas']['StockSymbol'];
      sourceName: string;
      /** @description Trading days, ascending */
      dates: string[];
      /** @description Total return in pounds, one value per entry of `dates` */
      adjCloses: number[];
    };
    /** @enum {string} */
    StockSymbol: 'GLOBAL' | 'SP500' | 'FTSE100';
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            /** @enum {string} */
            status: 'ok';
          };
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  signUp: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: email */
          email: string;
          password: string;
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  logIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: email */
          email: string;
          password: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  logInWithPlatform: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PlatformCredential'];
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  refreshSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          refreshToken: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  logOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          refreshToken: string;
        };
      };
    };
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  requestPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: email */
          email: string;
        };
      };
    };
    responses: {
      /** @description Success */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  confirmPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: email */
          email: string;
          code: string;
          password: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Session'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Profile'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  putProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProfileInput'];
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Profile'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listProperties: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Property'][];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  putProperty: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PropertyInput'];
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Property'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteProperty: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listMortgages: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Mortgage'][];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  putMortgage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MortgageInput'];
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Mortgage'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  deleteMortgage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  getSubscription: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Subscription'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  verifySubscription: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['Receipt'];
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Subscription'];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listValuations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MarketValuation'][];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  refreshValuation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      202: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listComparables: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ComparableSale'][];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listPriceIndexSeries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PriceIndexSeries'][];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listRateTables: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RateTable'][];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  listStockSeries: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StockSeries'][];
        };
      };
      /** @description Problem details */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
}
