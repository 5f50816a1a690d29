import type { AccountKind } from '@balam/contract/primitives';
import type { TransactionType } from '@balam/contract/transactions';
import type { BaseDetails, NotificationKind } from './kind.ts';

export interface SpendDetails extends BaseDetails {
  transactionId?: string;
  transactionType: Exclude<TransactionType, 'topup'>;
  amount: number;
  /** The item names, or the place of a transaction without items. */
  subject: string;
}

export interface TopUpDetails extends BaseDetails {
  transactionId?: string;
  accountKind: AccountKind;
  amount: number;
  isFromApp?: boolean;
}

export interface LowBalanceDetails extends BaseDetails {
  /** The balance that is left. */
  amount: number;
}

const SPEND_TITLES = {
  purchase: {
    ru: '{name}: покупка на {amount}',
    tt: '{name}: сатып алу, {amount}',
    en: '{name} spent {amount}',
  },
  transit: {
    ru: '{name}: поездка за {amount}',
    tt: '{name}: юл хакы {amount}',
    en: '{name} paid {amount} for a ride',
  },
  refund: {
    ru: '{name}: возврат {amount}',
    tt: '{name}: {amount} кире кайтарылды',
    en: '{name} was refunded {amount}',
  },
};
const TOP_UP_TITLES = {
  wallet: {
    ru: '{name}: кошелёк +{amount}',
    tt: '{name}: янчык +{amount}',
    en: '{name}: wallet topped up by {amount}',
  },
  transport: {
    ru: '{name}: транспорт +{amount}',
    tt: '{name}: транспорт +{amount}',
    en: '{name}: transport balance topped up by {amount}',
  },
};
const LOW_BALANCE = {
  ru: '{name}: мало денег в кошельке',
  tt: '{name}: янчыкта акча аз',
  en: '{name}: low balance',
};
const AMOUNT_LEFT = { ru: 'Осталось {amount}', tt: '{amount} калды', en: '{amount} left' };

export const spendKind: NotificationKind<SpendDetails> = {
  toggle: 'spending',
  buildContent: (
    { transactionId, transactionType, amount, subject: itemNames },
    { fillTemplate, formatMoney },
  ) => ({
    title: fillTemplate(SPEND_TITLES[transactionType], { amount: formatMoney(amount) }),
    detail: itemNames,
    transactionId,
    transactionType,
  }),
};

export const topUpKind: NotificationKind<TopUpDetails> = {
  toggle: null,
  isAboutPresent: ({ isFromApp = false }) => isFromApp,
  buildContent: ({ transactionId, accountKind, amount }, { fillTemplate, formatMoney }) => ({
    title: fillTemplate(TOP_UP_TITLES[accountKind], { amount: formatMoney(amount) }),
    detail: '',
    transactionId,
    transactionType: 'topup',
    accountKind,
  }),
};

export const lowBalanceKind: NotificationKind<LowBalanceDetails> = {
  toggle: 'lowBalance',
  isAboutPresent: () => true,
  buildContent: ({ amount }, { fillTemplate, formatMoney }) => ({
    title: fillTemplate(LOW_BALANCE),
    detail: fillTemplate(AMOUNT_LEFT, { amount: formatMoney(amount) }),
    accountKind: 'wallet',
  }),
};
