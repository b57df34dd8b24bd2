import type {Mortgage} from './endpoints.js';

export interface MortgageRow extends Omit<Mortgage, 'updatedAt'> {
  userId: string;
  updatedAt: Date;
}

export interface MortgageTables {
  mortgages: MortgageRow;
}
