import type { BrowserReport, DeviceType } from '@clickweir/contract';
import Bowser from 'bowser';
import { remember } from '../../core/remember';
import { cleanText } from './landing';

export interface Device {
  userAgent: string | null;
  type: DeviceType;
  browser: string | null;
  os: string | null;
}

const MAX_USER_AGENT = 512;
const MAX_NAME = 40;
const UNKNOWN_DEVICE: Device = { userAgent: null, type: 'other', browser: null, os: null };

function parseUserAgent(header: string): Device {
  const userAgent = cleanText(header, MAX_USER_AGENT);
  if (!userAgent) return UNKNOWN_DEVICE;
  const { browser, os, platform } = Bowser.parse(userAgent);
  return {
    userAgent,
    type: (['desktop', 'mobile', 'tablet'] as const).find((type) => type === platform.type) ?? 'other',
    browser: browser.name?.slice(0, MAX_NAME) || null,
    os: os.name ?? null,
  };
}

// Parsing costs more than all the rest of reading a hit, and most visitors share a few thousand strings.
const deviceOf = remember(10_000, parseUserAgent);

export function readDevice(userAgent = '', report?: BrowserReport): Device {
  const device = deviceOf(userAgent.slice(0, MAX_USER_AGENT));
  // An iPad calls itself a Mac, and no Mac has a touch screen.
  const isIpad = device.os === 'macOS' && (report?.touchPoints ?? 0) > 1;
  return isIpad ? { ...device, type: 'tablet', os: 'iPadOS' } : device;
}
