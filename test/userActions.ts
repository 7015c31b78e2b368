import { act, fireEvent, screen } from '@testing-library/react-native';
import { getKeyLabels } from './getKeyLabels';

const CONTROL_ROLE_PATTERN = /^(button|radio|checkbox|switch)$/;
/** A write, its invalidation and the dependent reads each notify React from their own timer. */
const TIMER_ROUND_COUNT = 3;

/** Lets pending database work and query notifications finish. */
export async function flushUpdates() {
  for (let roundIndex = 0; roundIndex < TIMER_ROUND_COUNT; roundIndex++) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

/** Returns the first control whose accessible name matches. A string must match the whole name. */
export async function findControl(name: string | RegExp) {
  const [control] = await screen.findAllByRole(CONTROL_ROLE_PATTERN, { name });
  return control;
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    await fireEvent.press(await findControl(name));
    await flushUpdates();
  }
}

export async function enterText(label: string, text: string) {
  const matches = await screen.findAllByLabelText(label);
  await fireEvent.changeText(
    matches.find((element) => element.type === 'TextInput'),
    text,
  );
  await flushUpdates();
}

export async function enterAmount(keys: string) {
  await pressControls(...getKeyLabels(keys));
}

export async function enterPayee(name: string) {
  await pressControls(/^Payee/);
  await enterText('Payee name', name);
  await pressControls('Done');
}

/** Starts and ends on the Accounts tab. */
export async function addAccount(name: string, balance: string, type = 'Checking') {
  await pressControls(/^Add (your first )?account$/, type);
  await enterText('Name', name);
  await enterText(['Credit card', 'Loan'].includes(type) ? 'Amount owed' : 'Opening balance', balance);
  await pressControls('Save');
}

/** Starts and ends on a tab or a register. */
export async function addTransaction({ amount, payee = '', kind = 'Expense', category = '', toAccount = '' }) {
  await pressControls('Add transaction', toAccount ? 'Transfer' : kind);
  await enterAmount(amount);
  if (payee) await enterPayee(payee);
  if (category) await pressControls(/^Category/, category);
  if (toAccount) await pressControls('To account', new RegExp(`^${toAccount}`));
  await pressControls('Save');
}
