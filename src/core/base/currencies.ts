import { code, data } from 'currency-codes';

export const CURRENCIES = data.map((record) => ({ code: record.code, name: record.currency }));

export const isCurrency = (currency: string) => code(currency)?.code === currency;

/** Decimals of the ISO 4217 minor unit, which are not always the ones that `Intl` shows. */
export const currencyDecimals = (currency: string) => code(currency)?.digits ?? 2;
