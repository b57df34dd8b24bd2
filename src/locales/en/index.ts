import analysis from './analysis.json';
import auth from './auth.json';
import charts from './charts.json';
import common from './common.json';
import dashboard from './dashboard.json';
import device from './device.json';
import forms from './forms.json';
import spreadsheetImport from './import.json';
import insights from './insights.json';
import map from './map.json';
import onboarding from './onboarding.json';
import paywall from './paywall.json';
import property from './property.json';
import refinance from './refinance.json';
import sale from './sale.json';
import schedule from './schedule.json';
import settings from './settings.json';
import stocks from './stocks.json';
import stress from './stress.json';
import sync from './sync.json';
import tax from './tax.json';
import trends from './trends.json';

export const en = {
  analysis,
  auth,
  charts,
  common,
  dashboard,
  device,
  forms,
  import: spreadsheetImport,
  insights,
  map,
  onboarding,
  paywall,
  property,
  refinance,
  sale,
  schedule,
  settings,
  stocks,
  stress,
  sync,
  tax,
  trends,
};
