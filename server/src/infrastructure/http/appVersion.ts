import { revokeSessionRoute } from '@balam/contract/auth';
import { getHealthRoute } from '@balam/contract/health';
import { paymentReturnRoute } from '@balam/contract/topUps';
import { compare, validate } from 'compare-versions';
import type { HttpApp } from './app.ts';
import { ApiError, type ErrorDefinition } from './errors.ts';

const EXEMPT_URLS: unknown[] = [getHealthRoute.url, paymentReturnRoute.url, revokeSessionRoute.url];

const APP_OUTDATED: ErrorDefinition = {
  statusCode: 426,
  code: 'APP_OUTDATED',
  message: {
    ru: 'Эта версия приложения устарела. Обновите её, чтобы продолжить',
    tt: 'Кушымтаның бу версиясе искергән. Дәвам итү өчен аны яңартыгыз',
    en: 'This version of the app is out of date. Update it to continue',
  },
};

/** Refuses a parent's request whose `X-App-Version` is missing, malformed or below `minVersion`. */
export function registerAppVersionCheck(app: HttpApp, minVersion: string): void {
  app.addHook('onRequest', ({ headers, routeOptions, is404 }, _reply, continueRequest) => {
    const isExempt =
      is404 || routeOptions.config.access === 'operator' || EXEMPT_URLS.includes(routeOptions.url);
    const version = String(headers['x-app-version']);
    if (isExempt || (validate(version) && compare(version, minVersion, '>='))) continueRequest();
    else continueRequest(new ApiError(APP_OUTDATED));
  });
}
