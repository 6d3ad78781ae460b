import { finding, type BrowserSignal } from '../finding';

const SOFTWARE = /SwiftShader|llvmpipe|softpipe|Basic Render/i;

/** A server has no graphics card. Nor has a remote desktop, or a computer with a broken driver. */
export const softwareGraphics: BrowserSignal = ({ report: { renderer } }) =>
  renderer && SOFTWARE.test(renderer) ? finding('software_graphics', 'weak') : null;
