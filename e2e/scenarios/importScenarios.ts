import type { AppPage } from '../AppPage';
import { pickFile, stallFileReads } from '../fileActions';
import type { Scenario } from './Scenario';

/** Continues Everyday Checking of the sample data. */
const JANUARY_OFX = `<OFX><STMTRS><CURDEF>USD<BANKTRANLIST>
<STMTTRN><DTPOSTED>20270113<TRNAMT>-59.41<FITID>1<NAME>HILLTOP FUEL 0042</STMTTRN>
<STMTTRN><DTPOSTED>20270115<TRNAMT>2140.00<FITID>2<NAME>ACME PAYROLL</STMTTRN>
<STMTTRN><DTPOSTED>20270117<TRNAMT>-38.60<FITID>3<NAME>HILLTOP FUEL 0042</STMTTRN>
<STMTTRN><DTPOSTED>20270120<TRNAMT>-5.00<FITID>4<NAME>MONTHLY SERVICE FEE</STMTTRN>
<STMTTRN><DTPOSTED>20270121<TRNAMT>-120.00<FITID>5<NAME>CHECK 1042</STMTTRN>
<STMTTRN><DTPOSTED>20270121<TRNAMT>-93.02<FITID>6<NAME>POS CORNER MKT</STMTTRN>
</BANKTRANLIST><LEDGERBAL><BALAMT>4996.15<DTASOF>20270121</LEDGERBAL></STMTRS></OFX>
`;

const CHECKING_CSV = `Date,Description,Amount,Balance,Status
09/28/2026,GARDEN CENTER,-20.00,3200.00,Posted
01/19/2027,HARBOR BOOKS RETURN,18.75,5248.02,Posted
01/21/2027,POS CORNER MKT,-98.02,5150.00,Posted
01/21/2027,BOOKSHOP,-14.00,,Pending
`;

const AMBIGUOUS_CSV = `Date,Description,Amount
01/04/2027,ORCHARD FLORIST,42.00
01/06/2027,HARBOR BOOKS,18.75
01/09/2027,LAKESIDE DINER,31.20
`;

const TWO_ACCOUNT_QIF = [
  '!Account|NEveryday Checking|^|!Type:Bank',
  'D1/14/2027|T-250.00|CX|L[Boat Fund]|^',
  'D1/16/2027|T-90.00|PMarina Store|SBoat:Supplies|$-60.00|SDining|$-30.00|^',
  '!Account|NBoat Fund|^|!Type:Bank',
  'D1/14/2027|T250.00|CX|L[Everyday Checking]|^',
  'D1/18/2027|T-999,999,999.99|PThe Royal Harbor Yacht and Dinghy Club|LBoat:Mooring|^|',
]
  .join('|')
  .replaceAll('|', '\n');

const TWO_BATCH_CSV = `Date,Description,Debit,Credit\n${'2027-01-18,PARKING METER,1.25,\n'.repeat(2001)}`;

/** Drops timers that have no delay. An import awaits one between batches, so its progress stays on screen. */
async function stallImportBatches(app: AppPage) {
  await app.page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === undefined ? 0 : startTimer(callback, delayMs),
    });
  });
}

function pickStatementFile(app: AppPage, name: string, text: string) {
  return pickFile(app, /^Choose (a|another) file$/, { name, text });
}

async function openFromRegister(app: AppPage) {
  await app.loadApp({ data: 'sample' });
  await app.pressControls(/^Everyday Checking/, 'More options', 'Import a file');
}

async function openFromSettings(app: AppPage) {
  await app.loadApp({ data: 'sample' });
  await app.pressControls('Settings', 'Import a file');
}

export const IMPORT_SCENARIOS: Record<string, Scenario> = {
  async 'import-statement'(app, captureState) {
    await openFromRegister(app);
    await captureState('start');
    await pickStatementFile(app, 'january.ofx', JANUARY_OFX);
    await app.getText('Agrees with your bank').waitFor();
    await captureState('review');
    await app.pressControls('Clear 2 and add 2');
    await app.getControl('Undo this import').waitFor();
    await captureState('finished');
    await app.pressControls('Undo this import');
    await captureState('undo');
    await app.pressControls('Undo import');
    await app.getText('Import undone').waitFor();
    await pickStatementFile(app, 'january.ofx', JANUARY_OFX);
    await app.pressControls('Clear 2 and add 2', 'Reconcile with this statement', 'Continue', 'Finish', 'Done');
    await app.pressControls('More options', 'Import a file');
    await app.getText('Can’t be undone').scrollIntoViewIfNeeded();
    await captureState('reconciled');
    await pickStatementFile(app, 'january.ofx', JANUARY_OFX);
    await app.getControl('Finish').waitFor();
    await captureState('review-repeated');
    await app.pressControls('Finish');
    await app.getText('Nothing new').waitFor();
    await captureState('nothing-new');
  },

  async 'import-differences'(app, captureState) {
    await openFromRegister(app);
    await pickStatementFile(app, 'partial.ofx', JANUARY_OFX.slice(0, 200));
    await app.getText('This file is cut off').waitFor();
    await captureState('refused');
    await pickStatementFile(app, 'checking.csv', CHECKING_CSV);
    await app.getText('Review import').waitFor();
    await captureState('review');
    await app.pressControls(/^Corner Market, −/);
    await captureState('match-sheet');
    await app.pressControls(/^Same transaction/, /^Harbor Books Return, /, 'Refund');
    await captureState('refund-sheet');
    await app.enterText('Search categories', 'Salary');
    await captureState('refund-no-match');
    await app.enterText('Search categories', 'Groceries');
    await app.pressControls('Groceries');
    await captureState('refund');
    await app.pressControls('Close');
    await captureState('discard-dialog');
  },

  async 'import-questions'(app, captureState) {
    await openFromSettings(app);
    await pickStatementFile(app, 'activity.csv', AMBIGUOUS_CSV);
    await app.getText('Which account is this for?').waitFor();
    await captureState('account');
    await app.pressControls(/^Rewards Card/);
    await app.getControl(/Month first$/).waitFor();
    await captureState('date-order');
    await app.pressControls(/Month first$/);
    await app.getControl(/^Money out/).waitFor();
    await captureState('sign');
    await app.pressControls(/^Money out/, 'More options');
    await captureState('menu');
    await app.pressControls('Change columns');
    await captureState('columns');
    await app.pressControls(/^Payee,/);
    await captureState('column-sheet');
  },

  async 'import-accounts'(app, captureState) {
    await openFromSettings(app);
    await pickStatementFile(app, 'old-register.qif', TWO_ACCOUNT_QIF);
    await app.getControl('Continue').waitFor();
    await captureState('mapping');
    await app.pressControls(/^New account/);
    await captureState('destination-sheet');
    await app.pressControls('Close', 'Continue');
    await app.getText('Review import').waitFor();
    await captureState('review');
    await app.pressControls('Add 4 transactions');
    await app.getText('Import complete').waitFor();
    await captureState('finished');
  },

  async 'import-reading'(app, captureState) {
    await openFromRegister(app);
    await app.page.evaluate(() => {
      Blob.prototype.bytes = () => Promise.reject(new Error('simulated read failure'));
    });
    await pickStatementFile(app, 'january.ofx', JANUARY_OFX);
    await app.getText('Couldn’t read the file').waitFor();
    await captureState('failure');
    await app.pressControls('OK');
    await stallFileReads(app);
    await pickStatementFile(app, 'january.ofx', JANUARY_OFX);
    await app.getText('Reading your file…').waitFor();
    await captureState('progress');
    await app.pressControls('Cancel');
    await app.getControl('Choose a file').waitFor();
  },

  async 'import-saving'(app, captureState) {
    await openFromRegister(app);
    await pickStatementFile(app, 'history.csv', TWO_BATCH_CSV);
    await app.getText('Review import').waitFor();
    await stallImportBatches(app);
    await app.pressControls('Add 2,001 transactions');
    await app.getText('Importing…').waitFor();
    await captureState('progress');
  },
};
