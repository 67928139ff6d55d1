import type { Page } from '@playwright/test';

import type { ErrorCode } from '@/services/api/schema.gen';

const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'Retry-After',
  'Retry-After': '45',
};

/** Answers every later `request`, such as "POST /auth/login", with an API error. */
export function stubApiError(page: Page, request: string, status: number, code: ErrorCode) {
  const [method, pathname] = request.split(' ');
  return page.route(
    (url) => url.pathname === pathname,
    (route) =>
      route.request().method() === method
        ? route.fulfill({ status, headers: HEADERS, json: { code, message: code } })
        : route.fallback(),
  );
}
