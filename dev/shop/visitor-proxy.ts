import { randomInt } from 'node:crypto';
import express, { type Express } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

/** The address from which this machine's browser seems to come. Loopback itself is never blocked. */
export interface Disguise {
  ip: string;
}

export function documentationAddress(): string {
  return `203.0.113.${randomInt(1, 255)}`;
}

/** Stands where a reverse proxy would, and names the disguise as the client of each request that names none. */
export function visitorProxy(serverUrl: string, disguise: Disguise): Express {
  return express().use(
    (request, _response, next) => {
      request.headers['x-forwarded-for'] ??= disguise.ip;
      next();
    },
    createProxyMiddleware({ target: serverUrl }),
  );
}
