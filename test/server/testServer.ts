import type {AxiosAdapter} from 'axios';
import express, {type ErrorRequestHandler} from 'express';
import type {
  MarketValuation,
  Mortgage,
  ProfileFields,
  Property,
  Tier,
} from '../../src/domain/types';
import type {components} from '../../src/services/generated/api';
import {buildMarketValuation} from '../builders';
import {addAuthRoutes, revokeRefreshTokens} from './authRoutes';
import {createFaultMiddleware, type ActiveFault, type Fault} from './faults';
import {createHttpAdapter, type LoggedRequest} from './httpAdapter';
import {addMarketRoutes} from './marketRoutes';
import {Problem} from './problem';
import {addRecordRoutes} from './recordRoutes';
import {createAddRoute} from './routing';
import {addAccount, buildSubscription, type ServerAccount, type ServerState} from './serverState';
import {addSubscriptionRoutes} from './subscriptionRoutes';

export const TEST_EMAIL = 'landlord@example.com';
export const TEST_PASSWORD = 'correct horse battery';

export interface AccountOptions {
  email?: string;
  /** Defaults to `pro`. */
  tier?: Tier;
  profile?: Partial<ProfileFields>;
  properties?: Property[];
  mortgages?: Mortgage[];
  /** A property without one has no market value: both sources are `insufficientData`. */
  marketValuations?: MarketValuation[];
  comparables?: ServerAccount['comparables'];
}

/** The API in memory. It follows the real sync and plan rules, but validates no fields and runs no jobs. */
export interface TestServer {
  state: ServerState;
  getCurrentTime(): Date;
  /** Every request that reached the server, oldest first. */
  requests: LoggedRequest[];
  /** Its password is `TEST_PASSWORD`. */
  createAccount(options?: AccountOptions): ServerAccount;
  setTier(account: ServerAccount, tier: Tier): void;
  injectFault(fault: Fault): void;
  clearFaults(): void;
  expireAccessTokens(): void;
  revokeRefreshTokens(account: ServerAccount): void;
  /** Returns the requests whose `METHOD /path` starts with `prefix`. */
  getRequests(prefix: string): LoggedRequest[];
  createHttpAdapter(isConnected: () => boolean): AxiosAdapter;
}

const sendProblem: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof Problem)) {
    next(error);
    return;
  }
  const {status, code, message} = error;
  const problem: components['schemas']['Problem'] = {title: code, status, code, detail: message};
  response.status(status).type('application/problem+json').json(problem);
};

export function createTestServer(getCurrentTime: () => Date): TestServer {
  const state: ServerState = {
    getCurrentTime,
    accounts: new Map(),
    accessTokens: new Map(),
    refreshTokens: new Map(),
    receiptOwners: new Map(),
    priceIndexSeries: [],
    rateTables: [],
    stockSeries: [],
    createdAccountCount: 0,
  };
  const requests: LoggedRequest[] = [];
  const faults: ActiveFault[] = [];

  const app = express();
  app.use((_request, response, next) => {
    response.set('Date', getCurrentTime().toUTCString());
    next();
  });
  app.use(createFaultMiddleware(faults));
  const addRoute = createAddRoute(app, state);
  addAuthRoutes(addRoute, state);
  addRecordRoutes(addRoute, state);
  addSubscriptionRoutes(addRoute, state);
  addMarketRoutes(addRoute, state);
  app.use(sendProblem);

  function setTier(account: ServerAccount, tier: Tier): void {
    account.subscription = buildSubscription(tier, getCurrentTime());
  }

  return {
    state,
    getCurrentTime,
    requests,
    createAccount({
      email = TEST_EMAIL,
      tier = 'pro',
      profile,
      properties = [],
      mortgages = [],
      marketValuations = [],
      comparables = [],
    } = {}) {
      const account = addAccount(state, email, TEST_PASSWORD);
      setTier(account, tier);
      account.profile = {...account.profile, ...profile};
      account.comparables = comparables;
      for (const property of properties) {
        account.properties.set(property.id, property);
        account.valuations.set(property.id, buildMarketValuation(property, {registryValue: null}));
      }
      mortgages.forEach(mortgage => account.mortgages.set(mortgage.id, mortgage));
      marketValuations.forEach(valuation =>
        account.valuations.set(valuation.propertyId, valuation),
      );
      return account;
    },
    setTier,
    injectFault: fault => faults.push({count: 1, ...fault}),
    clearFaults: () => faults.splice(0),
    expireAccessTokens: () => state.accessTokens.forEach(token => (token.isExpired = true)),
    revokeRefreshTokens: account => revokeRefreshTokens(state, account),
    getRequests: prefix => requests.filter(({requestLine}) => requestLine.startsWith(prefix)),
    createHttpAdapter: isConnected => createHttpAdapter(app, requests, isConnected),
  };
}
