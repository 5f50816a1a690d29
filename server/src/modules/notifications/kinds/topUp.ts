import type { AccountKind } from '@balam/contract/primitives';
import type { TopUp } from '@balam/contract/topUps';
import type { BaseDetails, NotificationKind } from './kind.ts';

export interface TopUpDetails extends BaseDetails {
  transactionId?: string;
  accountKind: AccountKind;
  amount: number;
  /** The account's balance when the notification was created. */
  balance?: number;
  isFromApp?: boolean;
  /** Set when the payment failed, and nothing was credited. */
  failureReason?: TopUp['failureReason'];
}

const CREDIT_TITLES = {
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
const NEW_BALANCE = { ru: 'Теперь {amount}', tt: 'Хәзер {amount}', en: 'Now {amount}' };
const FAILURE_TITLES = {
  declined: {
    ru: '{name}: оплата {amount} не прошла',
    tt: '{name}: {amount} түләү үтмәде',
    en: '{name}: a payment of {amount} did not go through',
  },
  expired: {
    ru: '{name}: срок оплаты {amount} истёк',
    tt: '{name}: {amount} түләү вакыты чыкты',
    en: '{name}: a payment of {amount} expired',
  },
};
const NOTHING_CREDITED = {
  ru: 'Деньги не зачислены',
  tt: 'Акча күчерелмәде',
  en: 'Nothing was credited',
};

export const topUpKind: NotificationKind<TopUpDetails> = {
  toggle: null,
  isAboutPresent: ({ isFromApp = false }) => isFromApp,
  buildContent(
    { transactionId, accountKind, amount, balance, failureReason },
    { fillTemplate, formatMoney },
  ) {
    if (failureReason) {
      return {
        title: fillTemplate(FAILURE_TITLES[failureReason], { amount: formatMoney(amount) }),
        detail: fillTemplate(NOTHING_CREDITED),
        accountKind,
        isFailedTopUp: true,
      };
    }
    return {
      title: fillTemplate(CREDIT_TITLES[accountKind], { amount: formatMoney(amount) }),
      detail:
        balance === undefined ? '' : fillTemplate(NEW_BALANCE, { amount: formatMoney(balance) }),
      transactionId,
      transactionType: 'topup',
      accountKind,
    };
  },
};
