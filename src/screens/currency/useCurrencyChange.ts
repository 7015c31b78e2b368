import { useNavigation } from '@react-navigation/native';
import type { Currency } from '../../domain/currency';
import { createMoneyFormatter } from '../../domain/moneyFormatter';
import { canChangeCurrency, changeCurrency } from '../../ledger/settings';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import type { CurrencyOption } from './currencyOptions';

const EXAMPLE_AMOUNT_MINOR = 100_00;

/** Returns a function that switches to a currency and leaves the screen, or explains why it cannot. */
export function useCurrencyChange(hasAccounts: boolean): (option: CurrencyOption) => Promise<void> {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { currency: current, formatCount } = useFormatter();
  const { showAlert, requestConfirmation } = useDialogs();
  const { mutate: saveCurrency } = useLedgerMutation(changeCurrency);

  function formatExample(currency: Currency): string {
    return createMoneyFormatter(locale.languageTag, currency).formatMoney(EXAMPLE_AMOUNT_MINOR);
  }

  function describeExponent({ exponent }: Currency): string {
    return exponent === 0 ? 'no decimal places' : formatCount(exponent, 'decimal place');
  }

  return async (option) => {
    if (option.code === current.code) {
      navigation.goBack();
      return;
    }
    if (!canChangeCurrency(current, option, hasAccounts)) {
      showAlert({
        title: `Can’t switch to ${option.name}`,
        message: `It has ${describeExponent(option)} and your amounts have ${describeExponent(current)}, so your balances would change. You can choose it while you have no accounts.`,
      });
      return;
    }
    const isConfirmed =
      !hasAccounts ||
      (await requestConfirmation({
        title: `Switch to ${option.name}?`,
        message: `Amounts aren’t converted. ${formatExample(current)} becomes ${formatExample(option)} in every account.`,
        confirmLabel: 'Switch currency',
      }));
    if (isConfirmed) saveCurrency(option, { onSuccess: () => navigation.goBack() });
  };
}
