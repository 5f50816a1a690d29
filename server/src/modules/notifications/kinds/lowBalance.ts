import type { AccountKind } from '@balam/contract/primitives';
import type { BaseDetails, NotificationKind } from './kind.ts';

export interface LowBalanceDetails extends BaseDetails {
  accountKind?: AccountKind;
  /** The balance that is left, or the total of a refused purchase. */
  amount: number;
  /** Set for a purchase that was refused for insufficient funds. */
  refusedItemNames?: string;
}

const TITLES = {
  wallet: {
    ru: '{name}: мало денег в кошельке',
    tt: '{name}: янчыкта акча аз',
    en: '{name}: low balance',
  },
  transport: {
    ru: '{name}: мало денег на проезд',
    tt: '{name}: юлга акча аз',
    en: '{name}: low transport balance',
  },
};
const AMOUNTS_LEFT = {
  wallet: { ru: 'Осталось {amount}', tt: '{amount} калды', en: '{amount} left' },
  transport: {
    ru: 'Осталось {amount} — меньше чем на две поездки',
    tt: '{amount} калды, ике тапкыр барырга җитми',
    en: '{amount} left, less than two fares',
  },
};
const REFUSAL_TITLE = {
  ru: '{name}: не хватило денег',
  tt: '{name}: акча җитмәде',
  en: '{name}: not enough money',
};

export const lowBalanceKind: NotificationKind<LowBalanceDetails> = {
  toggle: 'lowBalance',
  isAboutPresent: ({ refusedItemNames }) => !refusedItemNames,
  buildContent(
    { accountKind = 'wallet', amount, refusedItemNames },
    { fillTemplate, formatMoney },
  ) {
    if (refusedItemNames) {
      return {
        title: fillTemplate(REFUSAL_TITLE),
        detail: `${refusedItemNames}, ${formatMoney(amount)}`,
        accountKind,
      };
    }
    return {
      title: fillTemplate(TITLES[accountKind]),
      detail: fillTemplate(AMOUNTS_LEFT[accountKind], { amount: formatMoney(amount) }),
      accountKind,
    };
  },
};
