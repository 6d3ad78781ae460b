import { finding, type BrowserSignal } from '../finding';

/** The standard way for a browser to say that a program drives it. */
export const webdriver: BrowserSignal = ({ report }) => (report.webdriver ? finding('webdriver', 'proof') : null);
