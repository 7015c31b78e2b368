import { ACCOUNT_TYPES } from '../../src/domain/account';
import { addDays, type IsoDate } from '../../src/domain/dates';
import type { DataSet } from './DataSet';

const MAIN_ACCOUNT = 'Wellington-Montgomery Household Checking';
const ACCOUNTS_PER_TYPE = 5;

/** Returns content that strains a layout: 30 accounts, 40-character names and the largest amount. */
export function createExtremeData(today: IsoDate, maxAmountMinor: number): DataSet {
  const accounts = ACCOUNT_TYPES.flatMap((type, typeIndex) =>
    Array.from({ length: ACCOUNTS_PER_TYPE }, (_, index) => {
      const number = typeIndex * ACCOUNTS_PER_TYPE + index;
      const name = number === 0 ? MAIN_ACCOUNT : `Northwestern Community Credit Union ${1000 + number}`;
      return { name, type, openingBalanceMinor: number * 1234_56 };
    }),
  );
  const common = { account: MAIN_ACCOUNT, payee: 'Metropolitan Water and Sewerage Services' };
  return {
    openingDate: addDays(today, -400),
    accounts,
    transactions: [
      { ...common, date: addDays(today, -400), amountMinor: 1, category: 'Self-employment' },
      { ...common, date: addDays(today, -3), amountMinor: -1, toAccount: accounts[1]?.name },
      { ...common, date: addDays(today, -2), amountMinor: -250_00, checkNumber: '1234567889', isVoid: true },
      {
        ...common,
        date: addDays(today, -1),
        amountMinor: -maxAmountMinor,
        category: 'Health insurance',
        checkNumber: '1234567890',
        memo: 'Second installment, with the late fee and the adjustment from the corrected meter reading',
      },
      { ...common, date: addDays(today, 5), amountMinor: 12_345_678_90, category: 'Rental income' },
    ],
  };
}
