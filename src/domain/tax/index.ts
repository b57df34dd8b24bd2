export {calculateCapitalGainsTax} from './capitalGainsTax';
export {calculateCompanyGainTax, calculateCompanyTax, calculateCorporationTax} from './companyTax';
export {calculateIncomeTax, getMarginalTaxBand} from './incomeTax';
export {calculatePersonalTax} from './personalTax';
export {calculatePurchaseTax} from './purchaseTax';
export {getTaxYear, selectRateTable} from './rateTables';
